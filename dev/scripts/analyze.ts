import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { analyzeRecording } from '@/logic/analysis/analyzeRecording';
import { computeCardioStats } from '@/logic/cardio/cardioStats';
import { parseRecordingFile } from '@/logic/files/parseRecordingFile';
import { suggestPitchCorners } from '@/logic/pitch/fitFrame';
import { createDefaultProfile } from '@/logic/profile/profile';

const TIME_ZONE = 'UTC';

function analyzeFile(file: string) {
  const recording = parseRecordingFile(
    { name: basename(file), bytes: readFileSync(file) },
    { createId: randomUUID, timeZone: TIME_ZONE },
  );
  const analysis = analyzeRecording(recording);
  const { startedAt, stats } = analysis;
  const { effortScore, calories } = computeCardioStats(analysis, createDefaultProfile(TIME_ZONE, startedAt));
  return {
    startedAt,
    durationSec: stats.durationSec,
    distanceM: stats.distanceM,
    peakSpeedMps: stats.peakSpeedMps,
    sprintCount: stats.sprintCount,
    avgHr: stats.avgHr,
    maxHr: stats.maxHr,
    effortScore,
    calories,
    centroidLat: stats.centroid?.lat ?? null,
    centroidLon: stats.centroid?.lon ?? null,
    periods: stats.periods.map(({ startT, endT }) => ({ startT, endT })),
    suggestedCorners: suggestPitchCorners(analysis),
  };
}

for (const file of process.argv.slice(2)) {
  try {
    console.log(JSON.stringify({ file, ...analyzeFile(file) }));
  } catch (error) {
    console.log(JSON.stringify({ file, error: error instanceof Error ? error.message : String(error) }));
  }
}
