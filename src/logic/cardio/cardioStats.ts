import { clamp, sumByBand } from '@/logic/math/statistics';
import type { ProfileSettings } from '@/logic/profile/profile';
import type { SessionStats } from '@/logic/session/sessionStats';

const DEFAULT_MAX_HR = 190;
const HR_ZONE_LOWER_PERCENTS = [50, 60, 70, 80, 90];

const DEFAULT_AGE_YEARS = 30;
const DEFAULT_WEIGHT_KG = 75;
const AGE_YEARS_RANGE = { min: 0, max: 100 };
const KILOJOULES_PER_KILOCALORIE = 4.184;

export type CardioProfile = Pick<ProfileSettings, 'birthYear' | 'weightKg' | 'maxHrOverride'>;

export interface CardioStats {
  maxHrSetting: number;
  /** Seconds in zones 1 to 5; null without heart rate. */
  hrZoneSec: number[] | null;
  effortScore: number | null;
  calories: number | null;
  areCaloriesEstimated: boolean;
}

type HeartRateHistogram = NonNullable<SessionStats['heartRateHistogram']>;

function getAgeYears(birthYear: number | null, date: string | Date): number | null {
  if (birthYear === null) return null;
  return clamp(new Date(date).getUTCFullYear() - birthYear, AGE_YEARS_RANGE.min, AGE_YEARS_RANGE.max);
}

/** The override, else 220 minus the age in the year of `date`, else 190. */
export function getMaxHr(profile: Omit<CardioProfile, 'weightKg'>, date: string | Date): number {
  const ageYears = getAgeYears(profile.birthYear, date);
  return profile.maxHrOverride ?? (ageYears === null ? DEFAULT_MAX_HR : 220 - ageYears);
}

export function getHrZoneLowerBounds(maxHrSetting: number): number[] {
  return HR_ZONE_LOWER_PERCENTS.map((percent) => (maxHrSetting * percent) / 100);
}

function computeEffortScore(hrZoneSec: readonly number[], durationSec: number): number {
  const weightedSec = hrZoneSec.reduce((sum, seconds, zoneIndex) => sum + seconds * (zoneIndex + 1), 0);
  return durationSec > 0 ? Math.min(100, Math.round((weightedSec / durationSec) * 20)) : 0;
}

/** The mean of the men's and women's equations without VO2max in Keytel et al. (2005), J Sports Sci 23(3). */
function estimateCalories(
  { minBpm, seconds }: HeartRateHistogram,
  weightKg: number,
  ageYears: number,
): number {
  const menIntercept = -55.0969 + 0.1988 * weightKg + 0.2017 * ageYears;
  const womenIntercept = -20.4022 - 0.1263 * weightKg + 0.074 * ageYears;
  const intercept = (menIntercept + womenIntercept) / 2;
  const slope = (0.6309 + 0.4472) / 2;
  let kilojoules = 0;
  for (let index = 0; index < seconds.length; index++) {
    const kilojoulesPerMinute = intercept + slope * (minBpm + index);
    if (kilojoulesPerMinute > 0) kilojoules += (kilojoulesPerMinute * seconds[index]) / 60;
  }
  return Math.round(kilojoules / KILOJOULES_PER_KILOCALORIE);
}

/** Computes the stats that depend on the profile, from the stored histogram and without the track. */
export function computeCardioStats(
  session: {
    startedAt: string;
    stats: Pick<SessionStats, 'heartRateHistogram' | 'deviceCalories' | 'durationSec'>;
  },
  profile: CardioProfile,
): CardioStats {
  const { heartRateHistogram: histogram, deviceCalories, durationSec } = session.stats;
  const maxHrSetting = getMaxHr(profile, session.startedAt);
  if (!histogram) {
    return {
      maxHrSetting,
      hrZoneSec: null,
      effortScore: null,
      calories: deviceCalories,
      areCaloriesEstimated: false,
    };
  }
  const bpms = histogram.seconds.map((_, index) => histogram.minBpm + index);
  const hrZoneSec = sumByBand(getHrZoneLowerBounds(maxHrSetting), bpms, histogram.seconds);
  const ageYears = getAgeYears(profile.birthYear, session.startedAt) ?? DEFAULT_AGE_YEARS;
  return {
    maxHrSetting,
    hrZoneSec: hrZoneSec.map(Math.round),
    effortScore: computeEffortScore(hrZoneSec, durationSec),
    calories: deviceCalories ?? estimateCalories(histogram, profile.weightKg ?? DEFAULT_WEIGHT_KG, ageYears),
    areCaloriesEstimated: deviceCalories === null,
  };
}
