import { Gunzip, Unzip, UnzipInflate, unzipSync, type UnzipFileInfo } from 'fflate';
import { RecordingError } from '@/logic/recording/RecordingError';
import { assertFileSize, createDamagedFileError } from './fileErrors';

/** DEFLATE expands its input by at most this factor. */
const MAX_COMPRESSION_RATIO = 1032;
/** Bounds the output of one step to about 4 MB. */
const INPUT_CHUNK_SIZE_BYTES = 4096;
/** Excludes the `._` copy that macOS adds for each file. */
const RECORDING_ENTRY_PATTERN = /(?:^|\/)(?!\._)[^/]*\.(?:fit|gpx|tcx)(?:\.gz)?$/i;

interface Decoder {
  push(chunk: Uint8Array, isFinal: boolean): void;
}

/** `declaredSize` can be false, so this throws as soon as the output itself exceeds the size limit. */
function decodeStream(
  bytes: Uint8Array,
  declaredSize: number,
  createDecoder: (onOutput: (chunk: Uint8Array) => void) => Decoder,
): Uint8Array {
  const chunks: Uint8Array[] = [];
  let outputSize = 0;
  const decoder = createDecoder((chunk) => {
    outputSize += chunk.length;
    chunks.push(chunk);
  });
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_SIZE_BYTES) {
    const endOffset = offset + INPUT_CHUNK_SIZE_BYTES;
    decoder.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
    assertFileSize(outputSize);
  }
  if (outputSize !== declaredSize) {
    throw createDamagedFileError(`decompressed size must be ${declaredSize}, received ${outputSize}`);
  }

  const output = new Uint8Array(outputSize);
  let outputOffset = 0;
  for (const chunk of chunks) {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  }
  return output;
}

export function decompressGzip(bytes: Uint8Array): Uint8Array {
  // The trailer declares the output size. It is arbitrary in a truncated file.
  const declaredSize = new DataView(bytes.buffer, bytes.byteOffset).getUint32(bytes.length - 4, true);
  if (declaredSize <= bytes.length * MAX_COMPRESSION_RATIO) assertFileSize(declaredSize);
  return decodeStream(bytes, declaredSize, (onOutput) => new Gunzip(onOutput));
}

function listRecordingEntries(zipBytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipSync(zipBytes, {
    filter(entry) {
      if (RECORDING_ENTRY_PATTERN.test(entry.name)) entries.push(entry);
      return false;
    },
  });
  return entries;
}

/** Returns the content of the only FIT, GPX or TCX file in a ZIP archive, as Garmin Connect exports one. */
export function extractZipRecording(zipBytes: Uint8Array): Uint8Array {
  const entries = listRecordingEntries(zipBytes);
  if (entries.length !== 1) {
    throw new RecordingError(
      `a ZIP archive must contain 1 FIT, GPX or TCX file, received ${entries.length}`,
      entries.length === 0
        ? 'This ZIP archive has no FIT, GPX or TCX file in it.'
        : `This ZIP archive holds ${entries.length} files. Unzip it, then choose your games.`,
    );
  }
  const [{ name, originalSize }] = entries;
  assertFileSize(originalSize);
  return decodeStream(zipBytes, originalSize, (onOutput) => {
    const unzip = new Unzip((file) => {
      if (file.name !== name) return;
      file.ondata = (error, chunk) => {
        if (error) throw error;
        onOutput(chunk);
      };
      file.start();
    });
    unzip.register(UnzipInflate);
    return unzip;
  });
}
