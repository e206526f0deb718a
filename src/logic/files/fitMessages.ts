import FitParser from 'fit-file-parser';
import { FitMessageReaderError, readFitMessages } from 'fit-file-parser/raw';
import { createDamagedFileError } from './fileErrors';

const CRC_SIZE_BYTES = 2;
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

/** The library's general parser. It is three times slower than its strict reader and accepts more definitions. */
function decodeIrregularMessages(bytes: Uint8Array, messageNumbers: number[]): FitMessage[] {
  let messages: FitMessage[] = [];
  const parser = new FitParser({ includeRawMessages: messageNumbers, rawMessagesOnly: true });
  parser.parse(new Uint8Array(bytes).buffer, (error, fit) => {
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

/** Returns the messages with one of `messageNumbers`. Of chained FIT files, the first is the activity. */
export function decodeFitMessages(bytes: Uint8Array, messageNumbers: number[]): FitMessage[] {
  const dataSize = new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
  const firstFile = bytes.subarray(0, bytes[0] + dataSize + CRC_SIZE_BYTES);
  try {
    return readFitMessages(firstFile, { messageNumbers }).messages;
  } catch (error) {
    // The checksum is verified before the structure, so these are the bytes that the watch wrote.
    if (error instanceof FitMessageReaderError && error.code === 'invalid_structure') {
      return decodeIrregularMessages(firstFile, messageNumbers);
    }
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

export function readUnsigned({ fields, littleEndian }: FitMessage, fieldNumber: number): number | undefined {
  const field = fields.find((candidate) => candidate.fieldNumber === fieldNumber);
  return field && decodeUnsigned(field.bytes, littleEndian);
}

/** Converts a position from signed 32-bit semicircles. */
export function toDegrees(value: number): number | undefined {
  return value === INVALID_SINT32 ? undefined : (value | 0) * DEGREES_PER_SEMICIRCLE;
}
