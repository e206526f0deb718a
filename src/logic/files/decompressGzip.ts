import { Gunzip } from 'fflate';
import { assertFileSize, createDamagedFileError } from './fileErrors';

/** DEFLATE expands its input by at most this factor. */
const MAX_COMPRESSION_RATIO = 1032;
/** Bounds the output of one step to about 4 MB. */
const INPUT_CHUNK_SIZE_BYTES = 4096;

/** Throws a `RecordingError` as soon as the output is known to exceed the size limit. */
export function decompressGzip(bytes: Uint8Array): Uint8Array {
  // The trailer declares the output size. It is arbitrary in a truncated file and can be false.
  const declaredSize = new DataView(bytes.buffer, bytes.byteOffset).getUint32(bytes.length - 4, true);
  if (declaredSize <= bytes.length * MAX_COMPRESSION_RATIO) assertFileSize(declaredSize);

  const chunks: Uint8Array[] = [];
  let outputSize = 0;
  const gunzip = new Gunzip((chunk) => {
    outputSize += chunk.length;
    assertFileSize(outputSize);
    chunks.push(chunk);
  });
  for (let offset = 0; offset < bytes.length; offset += INPUT_CHUNK_SIZE_BYTES) {
    const endOffset = offset + INPUT_CHUNK_SIZE_BYTES;
    gunzip.push(bytes.subarray(offset, endOffset), endOffset >= bytes.length);
  }
  if (outputSize !== declaredSize) {
    throw createDamagedFileError(`gzip output size must be ${declaredSize}, received ${outputSize}`);
  }

  const output = new Uint8Array(outputSize);
  let outputOffset = 0;
  for (const chunk of chunks) {
    output.set(chunk, outputOffset);
    outputOffset += chunk.length;
  }
  return output;
}
