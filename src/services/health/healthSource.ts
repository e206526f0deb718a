import type { Activity } from '@/logic/files/activity';
import type { PermissionStatus } from '@/services/permissions/permissions';

export interface HealthWorkout {
  /** The health store's UUID in lower case. It becomes the session id. */
  id: string;
  startedAt: string;
  endedAt: string;
  /** The app or device that recorded the workout, when the health store names it. */
  sourceName: string | null;
}

export interface HealthWorkoutQuery {
  /** Excludes earlier workouts. */
  since?: Date;
  /** The `nextCursor` of the previous page of the same query. */
  cursor?: string;
}

export interface HealthWorkoutPage {
  /** Newest first. A page can be empty although more pages follow. */
  workouts: HealthWorkout[];
  nextCursor: string | null;
}

export interface HealthWorkoutData {
  activity: Activity;
  /** 'missing' can be temporary: a watch syncs the route after its workout. An 'indoor' workout gets no route. */
  routeStatus: 'available' | 'missing' | 'indoor' | 'consentRequired';
}

/** Soccer workouts in HealthKit or Health Connect, except those that Turfprint's recorder saved. */
export interface HealthSource {
  /** The health store's name, as the player knows it. */
  readonly name: string;
  getAuthorizationStatus(): Promise<PermissionStatus>;
  requestAuthorization(): Promise<PermissionStatus>;
  /** Requires the authorization status 'granted'. */
  listWorkouts(query: HealthWorkoutQuery): Promise<HealthWorkoutPage>;
  /** With `shouldRequestRoute`, shows the system's consent dialog when the route requires it. */
  readWorkout(workoutId: string, options: { shouldRequestRoute: boolean }): Promise<HealthWorkoutData>;
}
