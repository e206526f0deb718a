/** Soccer workouts in HealthKit or Health Connect. */
export interface HealthSource {
  getAuthorizationStatus(): Promise<'granted' | 'denied' | 'undetermined' | 'unavailable'>;
  requestAuthorization(): Promise<'granted' | 'denied' | 'undetermined' | 'unavailable'>;
}
