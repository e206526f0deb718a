import FitParser from 'fit-file-parser';
import { FitMessageReaderError, readFitMessages } from 'fit-file-parser/raw';
import { createDamagedFileError } from './fileErrors';

const CRC_SIZE_BYTES = 2;
const TIMESTAMP_FIELD_NUMBER = 253;
const INVALID_SINT32 = 0x7fffffff;

export interface FitMessage {
  globalMessageNumber: number;
  littleEndian: boolean;
  compressedTimestamp?: number;
  fields: { fieldNumber: number; bytes: ArrayLike<number> }[];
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

/** Returns undefined for an absent field and for the invalid value, in which every bit is set. */
export function readUnsigned({ fields, littleEndian }: FitMessage, fieldNumber: number): number | undefined {
  for (let fieldIndex = 0; fieldIndex < fields.length; fieldIndex++) {
    if (fields[fieldIndex].fieldNumber !== fieldNumber) continue;
    const { bytes } = fields[fieldIndex];
    const size = bytes.length;
    let value = 0;
    for (let index = 0; index < size; index++)
      value = value * 256 + bytes[littleEndian ? size - 1 - index : index];
    return size > 4 || value === 256 ** size - 1 ? undefined : value;
  }
  return undefined;
}

/** Converts a position from signed 32-bit semicircles. */
export function readDegrees(message: FitMessage, fieldNumber: number): number | undefined {
  const value = readUnsigned(message, fieldNumber);
  return value === undefined || value === INVALID_SINT32 ? undefined : ((value | 0) * 180) / 2 ** 31;
}

export function readTimestamp(message: FitMessage): number | undefined {
  return message.compressedTimestamp ?? readUnsigned(message, TIMESTAMP_FIELD_NUMBER);
}
