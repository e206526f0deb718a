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
  compressedTimestamp?: number;
  fields: { fieldNumber: number; bytes: ArrayLike<number> }[];
}

/** A message's unsigned values, unscaled. An absent or invalid one is undefined. */
interface FitValues {
  timestamp: number | undefined;
  byFieldNumber: (number | undefined)[];
}

/** The library's general parser. It is three times slower than its strict reader and accepts more definitions. */
function decodeIrregularMessages(bytes: Uint8Array, messageNumbers: number[]): FitMessage[] {
  let messages: FitMessage[] = [];
  const parser = new FitParser({ includeRawMessages: messageNumbers, rawMessagesOnly: true });
  parser.parse(new Uint8Array(bytes).buffer, (error, fit) => {
    if (error) throw createDamagedFileError(error);
    messages = (fit?.raw_messages ?? []).map((message) => ({
      globalMessageNumber: message.global_message_number,
      littleEndian: message.little_endian,
      compressedTimestamp: message.compressed_timestamp,
      fields: message.fields.map((field) => ({
        fieldNumber: field.field_definition_number,
        bytes: field.raw_value,
      })),
    }));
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
function decodeUnsigned(bytes: ArrayLike<number>, littleEndian: boolean): number | undefined {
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

export function readFitValues({ fields, littleEndian, compressedTimestamp }: FitMessage): FitValues {
  const values: FitValues = { timestamp: compressedTimestamp, byFieldNumber: [] };
  for (let index = 0; index < fields.length; index++) {
    const { fieldNumber, bytes } = fields[index];
    if (fieldNumber === TIMESTAMP_FIELD_NUMBER) values.timestamp ??= decodeUnsigned(bytes, littleEndian);
    else values.byFieldNumber[fieldNumber] = decodeUnsigned(bytes, littleEndian);
  }
  return values;
}

/** Converts a position from signed 32-bit semicircles. */
export function toDegrees(value: number | undefined): number | undefined {
  return value === undefined || value === INVALID_SINT32 ? undefined : (value | 0) * DEGREES_PER_SEMICIRCLE;
}
