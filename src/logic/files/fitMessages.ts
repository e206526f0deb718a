import FitParser from 'fit-file-parser';
import { FitMessageReaderError, fitTimestampToUnixMilliseconds, readFitMessages } from 'fit-file-parser/raw';
import { createDamagedFileError } from './fileErrors';

export const FIT_MESSAGE = { fileId: 0, session: 18, record: 20, event: 21, hr: 132 };

const MESSAGE_NUMBERS = Object.values(FIT_MESSAGE);
const DATA_SIZE_OFFSET = 4;
const CRC_SIZE_BYTES = 2;
/** An unfinished file can end with this much of a partly written message. */
const MAX_PARTIAL_MESSAGE_SIZE_BYTES = 1024;
/** A lower timestamp counts seconds since the device was switched on. */
const MIN_ABSOLUTE_TIMESTAMP = 0x10000000;
const FIT_EPOCH_MS = fitTimestampToUnixMilliseconds(0);
const TIMESTAMP_FIELD_NUMBER = 253;
const INVALID_SINT32 = 0x7fffffff;
const DEGREES_PER_SEMICIRCLE = 180 / 2 ** 31;

export interface FitMessage {
  globalMessageNumber: number;
  littleEndian: boolean;
  /** In FIT seconds, from the timestamp field or a compressed header. */
  timestamp?: number;
  fields: { fieldNumber: number; bytes: ArrayLike<number> }[];
}

/** Returns the size of the first file in `bytes` that its header declares, with the header and the checksum. */
function getDeclaredFileSize(bytes: Uint8Array): number {
  const dataSize = new DataView(bytes.buffer, bytes.byteOffset).getUint32(DATA_SIZE_OFFSET, true);
  return bytes[0] + dataSize + CRC_SIZE_BYTES;
}

/** Decodes up to `endOffset` with the library's general parser, which is slower, laxer and ignores checksums. */
function decodeLeniently(bytes: Uint8Array, endOffset: number): FitMessage[] {
  const { buffer } = new Uint8Array(bytes);
  new DataView(buffer).setUint32(DATA_SIZE_OFFSET, endOffset - bytes[0], true);
  let messages: FitMessage[] = [];
  const parser = new FitParser({ includeRawMessages: MESSAGE_NUMBERS, rawMessagesOnly: true });
  parser.parse(buffer, (error, fit) => {
    if (error) throw createDamagedFileError(error);
    messages = (fit?.raw_messages ?? []).map((rawMessage) => {
      const message = {
        globalMessageNumber: rawMessage.global_message_number,
        littleEndian: rawMessage.little_endian,
        fields: rawMessage.fields.map((field) => ({
          fieldNumber: field.field_definition_number,
          bytes: field.raw_value,
        })),
      };
      return {
        ...message,
        timestamp: rawMessage.compressed_timestamp ?? readUnsigned(message, TIMESTAMP_FIELD_NUMBER),
      };
    });
  });
  return messages;
}

function decodeFile(bytes: Uint8Array): FitMessage[] {
  try {
    return readFitMessages(bytes, { messageNumbers: MESSAGE_NUMBERS }).messages;
  } catch (error) {
    // The checksum is verified before the structure, so these are the bytes that the watch wrote.
    if (error instanceof FitMessageReaderError && error.code === 'invalid_structure') {
      return decodeLeniently(bytes, bytes.length - CRC_SIZE_BYTES);
    }
    throw error;
  }
}

function decodeCompleteMessages(bytes: Uint8Array): FitMessage[] {
  try {
    return decodeLeniently(bytes, bytes.length);
  } catch (error) {
    const { byteOffset = -Infinity } = error as { byteOffset?: number };
    if (bytes.length - byteOffset > MAX_PARTIAL_MESSAGE_SIZE_BYTES) throw error;
    return decodeLeniently(bytes, byteOffset);
  }
}

/** A watch that loses power writes no session and no checksum, and its header can understate the size. */
function decodeUnfinishedFile(bytes: Uint8Array): FitMessage[] {
  const messages = decodeCompleteMessages(bytes);
  const hasMessage = (number: number) => messages.some((message) => message.globalMessageNumber === number);
  if (hasMessage(FIT_MESSAGE.session) || !hasMessage(FIT_MESSAGE.record)) {
    throw createDamagedFileError('a FIT file with an invalid checksum must have records and no session');
  }
  return messages;
}

/** Returns the `hr` messages of the files that a watch appends after it has read a chest strap's memory. */
function decodeChainedHrMessages(bytes: Uint8Array): FitMessage[] {
  const messagesByFile: FitMessage[][] = [];
  try {
    for (let rest = bytes; rest.length > 0; rest = rest.subarray(getDeclaredFileSize(rest))) {
      const file = rest.subarray(0, getDeclaredFileSize(rest));
      messagesByFile.push(readFitMessages(file, { messageNumbers: [FIT_MESSAGE.hr] }).messages);
    }
  } catch {
    // The activity is complete without the bytes that follow it.
  }
  return messagesByFile.flat();
}

/** Returns the messages in `FIT_MESSAGE`. Of chained FIT files, the first is the activity. */
export function decodeFitMessages(bytes: Uint8Array): FitMessage[] {
  const fileSize = getDeclaredFileSize(bytes);
  // The rest of such a file exists, so importing this part would give wrong totals.
  if (bytes.length < fileSize - CRC_SIZE_BYTES) {
    throw createDamagedFileError(`FIT size must be ${fileSize} bytes, received ${bytes.length}`);
  }
  try {
    return decodeFile(bytes.subarray(0, fileSize)).concat(decodeChainedHrMessages(bytes.subarray(fileSize)));
  } catch (error) {
    if (error instanceof FitMessageReaderError) return decodeUnfinishedFile(bytes);
    throw error;
  }
}

/** Returns undefined for the invalid value, in which every bit is set, and for a field that is no integer. */
export function decodeUnsigned(bytes: ArrayLike<number>, littleEndian: boolean): number | undefined {
  let value: number;
  switch (bytes.length) {
    case 1:
      return bytes[0] === 0xff ? undefined : bytes[0];
    case 2:
      value = littleEndian ? bytes[0] | (bytes[1] << 8) : bytes[1] | (bytes[0] << 8);
      return value === 0xffff ? undefined : value;
    case 4:
      value = littleEndian
        ? bytes[0] | (bytes[1] << 8) | (bytes[2] << 16) | (bytes[3] << 24)
        : bytes[3] | (bytes[2] << 8) | (bytes[1] << 16) | (bytes[0] << 24);
      return value === -1 ? undefined : value >>> 0;
    default:
      return undefined;
  }
}

export function readFieldBytes({ fields }: FitMessage, fieldNumber: number): ArrayLike<number> | undefined {
  return fields.find((field) => field.fieldNumber === fieldNumber)?.bytes;
}

export function readUnsigned(message: FitMessage, fieldNumber: number): number | undefined {
  const bytes = readFieldBytes(message, fieldNumber);
  return bytes && decodeUnsigned(bytes, message.littleEndian);
}

export function toEpochMs(timestamp: number | undefined): number | undefined {
  return timestamp && timestamp >= MIN_ABSOLUTE_TIMESTAMP ? FIT_EPOCH_MS + timestamp * 1000 : undefined;
}

/** Converts a position from signed 32-bit semicircles. */
export function toDegrees(value: number): number | undefined {
  return value === INVALID_SINT32 ? undefined : (value | 0) * DEGREES_PER_SEMICIRCLE;
}
