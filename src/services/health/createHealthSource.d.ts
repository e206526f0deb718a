import type { HealthSource } from './healthSource';

/** Implemented by createHealthSource.ios.ts (HealthKit) and createHealthSource.android.ts (Health Connect). */
export function createHealthSource(): HealthSource;
