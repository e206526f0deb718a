import type { Recording } from '@/logic/recording/recording';
import type {
  HealthSource,
  HealthWorkoutData,
  HealthWorkoutPage,
  HealthWorkoutQuery,
} from '@/services/health/healthSource';
import type { PermissionStatus } from '@/services/permissions/permissions';

const PAGE_SIZE = 10;

type RouteStatus = HealthWorkoutData['routeStatus'];

export class FakeHealthSource implements HealthSource {
  readonly name = 'Health';
  authorizationStatus: PermissionStatus = 'undetermined';
  /** The player's answer to `requestAuthorization`. */
  authorizationAnswer: PermissionStatus = 'granted';
  /** The player's answer to the route consent dialog. */
  isRouteConsentGiven = true;
  /** When set, `listWorkouts` and `readWorkout` reject with it. */
  error: Error | null = null;
  private readonly workoutsById = new Map<string, { recording: Recording; routeStatus: RouteStatus }>();

  /** Adds a workout, or replaces the one with the same id. */
  addWorkout(recording: Recording, routeStatus: RouteStatus = 'available'): void {
    this.workoutsById.set(recording.id, { recording, routeStatus });
  }

  async getAuthorizationStatus(): Promise<PermissionStatus> {
    return this.authorizationStatus;
  }

  async requestAuthorization(): Promise<PermissionStatus> {
    if (this.authorizationStatus !== 'unavailable') this.authorizationStatus = this.authorizationAnswer;
    return this.authorizationStatus;
  }

  async listWorkouts({ since, cursor }: HealthWorkoutQuery): Promise<HealthWorkoutPage> {
    this.assertReadable();
    const workouts = [...this.workoutsById.values()]
      .map(({ recording: { id, startedAt, endedAt } }) => ({
        id,
        startedAt,
        endedAt,
        sourceName: 'Sports watch',
      }))
      .filter((workout) => !since || new Date(workout.startedAt) >= since)
      .sort((first, second) => second.startedAt.localeCompare(first.startedAt));
    const startIndex = Number(cursor ?? 0);
    const endIndex = startIndex + PAGE_SIZE;
    return {
      workouts: workouts.slice(startIndex, endIndex),
      nextCursor: endIndex < workouts.length ? String(endIndex) : null,
    };
  }

  async readWorkout(workoutId: string, options: { shouldRequestRoute: boolean }): Promise<HealthWorkoutData> {
    this.assertReadable();
    const workout = this.workoutsById.get(workoutId);
    if (!workout) throw new Error(`workoutId ${workoutId} matches no workout`);
    if (workout.routeStatus === 'consentRequired' && options.shouldRequestRoute && this.isRouteConsentGiven) {
      workout.routeStatus = 'available';
    }
    const { recording, routeStatus } = workout;
    const startT = Date.parse(recording.startedAt);
    const toEpochTime = <Sample extends { t: number }>(sample: Sample) => ({
      ...sample,
      t: startT + sample.t,
    });
    return {
      routeStatus,
      activity: {
        startT,
        endT: Date.parse(recording.endedAt),
        calories: recording.calories,
        pauses: recording.pauses.map((pause) => ({
          startT: startT + pause.startT,
          endT: startT + pause.endT,
        })),
        locations: routeStatus === 'available' ? recording.locations.map(toEpochTime) : [],
        heartRates: recording.heartRates.map(toEpochTime),
      },
    };
  }

  private assertReadable(): void {
    if (this.error) throw this.error;
    if (this.authorizationStatus !== 'granted') {
      throw new Error(`authorizationStatus must be granted, received ${this.authorizationStatus}`);
    }
  }
}
