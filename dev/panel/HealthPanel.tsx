import { subHours } from 'date-fns';
import { useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { formatCount } from '@/logic/format/measurement';
import type { HealthWorkoutData } from '@/services/health/healthSource';
import type { FakeHealthSource } from '@dev/fakes/FakeHealthSource';
import { generateMatch } from '@dev/generator/generateMatch';

/** Longer than a match, so that the workouts do not overlap. */
const WORKOUT_SPACING_HOURS = 3;

export function HealthPanel({ health }: { health: FakeHealthSource }) {
  const [workoutCount, setWorkoutCount] = useState(0);

  function addWorkout(routeStatus: HealthWorkoutData['routeStatus']) {
    const startedAt = subHours(new Date(), (workoutCount + 1) * WORKOUT_SPACING_HOURS).toISOString();
    health.addWorkout(generateMatch({ seed: Date.now() % 2 ** 31, startedAt }).recording, routeStatus);
    setWorkoutCount(workoutCount + 1);
  }

  return (
    <Card title="Health">
      <AppText variant="caption" color="textSecondary">
        {formatCount(workoutCount, 'workout')} saved. Tap + on Home, or leave this browser tab and return.
      </AppText>
      <Button label="Save a workout" variant="secondary" onPress={() => addWorkout('available')} />
      <Button label="Save one without a route" variant="secondary" onPress={() => addWorkout('missing')} />
    </Card>
  );
}
