import type { HeartRateSample } from '@/logic/recording/recording';
import { readFieldBytes, readUnsigned, toEpochMs, type FitMessage } from './fitMessages';

// Field numbers and scales of the FIT profile's `hr` message.
const HR_FIELD = { fractionalTimestamp: 0, filteredBpm: 6, eventTimestamp: 9, eventTimestamp12: 10 };
const MS_PER_FRACTION = 1000 / 32768;
const MS_PER_TICK = 1000 / 1024;
const TWELVE_BIT_MASK = 0xfff;

function readTwelveBitValue(bytes: ArrayLike<number>, index: number): number {
  const offset = (index * 3) >> 1;
  return ((bytes[offset] | (bytes[offset + 1] << 8)) >> (index % 2 === 0 ? 0 : 4)) & TWELVE_BIT_MASK;
}

/**
 * Reads the heartbeats that a chest strap stored while it was away from the watch. A message with a timestamp
 * anchors the strap's tick counter; the following ones hold the counter's low 12 bits at each beat.
 */
export function readStrapHeartRates(hrMessages: FitMessage[]): HeartRateSample[] {
  const samples: HeartRateSample[] = [];
  let originT: number | undefined;
  let tickCount = 0;
  for (const message of hrMessages) {
    const bpms = readFieldBytes(message, HR_FIELD.filteredBpm) ?? [];
    const anchorT = toEpochMs(message.timestamp);
    const anchorTickCount = readUnsigned(message, HR_FIELD.eventTimestamp);
    if (anchorT !== undefined && anchorTickCount !== undefined) {
      const fractionMs = (readUnsigned(message, HR_FIELD.fractionalTimestamp) ?? 0) * MS_PER_FRACTION;
      tickCount = anchorTickCount;
      originT = anchorT + fractionMs - tickCount * MS_PER_TICK;
      samples.push({ t: anchorT + fractionMs, bpm: bpms[0] });
    }
    const packedTicks = readFieldBytes(message, HR_FIELD.eventTimestamp12);
    if (originT === undefined || !packedTicks) continue;
    for (let index = 0; index < bpms.length; index++) {
      tickCount += (readTwelveBitValue(packedTicks, index) - tickCount) & TWELVE_BIT_MASK;
      samples.push({ t: originT + tickCount * MS_PER_TICK, bpm: bpms[index] });
    }
  }
  return samples;
}
