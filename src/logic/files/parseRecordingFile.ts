import { parseRecording } from '@/logic/recording/parseRecording';
import type { Recording } from '@/logic/recording/recording';
import { RecordingError } from '@/logic/recording/RecordingError';
import type { Activity } from './activity';
import { convertActivity } from './convertActivity';
import { decompressGzip, extractZipRecording } from './decompress';
import { assertFileSize, createDamagedFileError } from './fileErrors';
import { parseFit } from './parseFit';
import { parseGpx } from './parseGpx';
import { parseTcx } from './parseTcx';

export interface RecordingFile {
  name: string;
  bytes: Uint8Array;
}

export interface RecordingFileContext {
  createId(): string;
  /** Applies when the file names no time zone. */
  timeZone: string;
}

const FIT_SIGNATURE_OFFSET = 8;
const RECORDING_FILE_NAME_PATTERN = /\.(fit|gpx|tcx)(\.gz)?$/i;
const XML_FORMAT_PATTERN = /<(?:[\w.-]+:)?(gpx|TrainingCenterDatabase)[\s/>]/;

function hasSignature(bytes: Uint8Array, signature: string, offset = 0): boolean {
  return String.fromCharCode(...bytes.subarray(offset, offset + signature.length)) === signature;
}

function createUnknownFormatError({ name, bytes }: RecordingFile): RecordingError {
  let userMessage = "This isn't a FIT, GPX or TCX file.";
  if (bytes.length === 0) userMessage = 'This file is empty. Export it again.';
  else if (hasSignature(bytes, '\xff\xfe') || hasSignature(bytes, '\xfe\xff')) {
    userMessage = 'This file was saved as UTF-16 text. Export it again, or save it as UTF-8.';
  } else if (RECORDING_FILE_NAME_PATTERN.test(name)) {
    userMessage = "This file is named like a FIT, GPX or TCX file, but it isn't one. Export it again.";
  }
  return new RecordingError(
    `file content must be FIT, GPX, TCX or recording JSON, received ${bytes.length} other bytes`,
    userMessage,
  );
}

function decompressContent(bytes: Uint8Array): Uint8Array {
  const content = hasSignature(bytes, 'PK\x03\x04') ? extractZipRecording(bytes) : bytes;
  return hasSignature(content, '\x1f\x8b') ? decompressGzip(content) : content;
}

function parseContent(file: RecordingFile, { createId, timeZone }: RecordingFileContext): Recording {
  const createRecording = (activity: Activity) =>
    convertActivity(activity, { id: createId(), timeZone, source: 'file' });
  if (hasSignature(file.bytes, '.FIT', FIT_SIGNATURE_OFFSET)) return createRecording(parseFit(file.bytes));

  const text = new TextDecoder().decode(file.bytes).trimStart();
  if (text.startsWith('{')) return parseRecording({ ...JSON.parse(text), id: createId() }, 'file');
  const rootName = text.startsWith('<') && XML_FORMAT_PATTERN.exec(text)?.[1];
  if (rootName) return createRecording(rootName === 'gpx' ? parseGpx(text) : parseTcx(text));
  throw createUnknownFormatError(file);
}

/**
 * Reads FIT, GPX, TCX or recording JSON, plain, gzipped or zipped, into a recording with a new id. The content decides
 * the format. Every failure is a `RecordingError`.
 */
export function parseRecordingFile({ name, bytes }: RecordingFile, context: RecordingFileContext): Recording {
  assertFileSize(bytes.length);
  try {
    return parseContent({ name, bytes: decompressContent(bytes) }, context);
  } catch (error) {
    throw error instanceof RecordingError ? error : createDamagedFileError(`file decoding failed: ${error}`);
  }
}
