import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Watch from 'lucide-react-native/icons/watch';
import { useEffect, useState } from 'react';
import { FlatList } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { EmptyState } from '@/components/ui/EmptyState';
import { PullToRefresh } from '@/components/ui/PullToRefresh';
import { ScreenScroll, useScreenContentStyle } from '@/components/ui/Screen';
import { SkeletonList } from '@/components/ui/Skeleton';
import { useFeatureStore } from '@/hooks/useAccount';
import { useServices } from '@/hooks/useApp';
import { useOnForeground } from '@/hooks/useOnForeground';
import { createHealthListStore, type RouteProblem } from '@/store/imports/createHealthListStore';
import { HealthWorkoutRow } from './HealthWorkoutRow';

const ROUTE_PROBLEM_MESSAGES: Record<RouteProblem, string> = {
  missing: 'This workout has no route yet. Your watch may still be syncing it.',
  consentRequired: "You didn't share this workout's route.",
};

export function HealthWorkoutList({ onOpenSettings }: { onOpenSettings(): void }) {
  const { health } = useServices();
  const contentStyle = useScreenContentStyle();
  const { loadStatus, workouts, nextCursor, loadFirstPage, loadNextPage, importWorkout } = useFeatureStore(
    createHealthListStore,
    (state) => state,
  );
  const [confirmation, setConfirmation] = useState<{ workoutId: string; problem: RouteProblem } | null>(null);
  useEffect(() => void loadFirstPage(), [loadFirstPage]);
  // Android's consent dialog also backgrounds the app, and a reload would drop the later pages.
  useOnForeground(() => workouts.length === 0 && loadFirstPage());

  async function importWithRoute(workoutId: string) {
    const problem = await importWorkout(workoutId, { requiresRoute: true });
    if (problem) setConfirmation({ workoutId, problem });
  }

  const refreshControl = <PullToRefresh onRefresh={loadFirstPage} />;
  const errorMessage = `Couldn't read ${health.name}`;
  if (workouts.length === 0) {
    return (
      <ScreenScroll refreshControl={refreshControl}>
        {loadStatus === 'loading' && <SkeletonList label="Loading workouts" heights={[68, 68, 68]} />}
        {loadStatus === 'failed' && (
          <EmptyState
            icon={CircleAlert}
            title={errorMessage}
            message="Your workouts are safe. Give it another go."
          >
            <Button label="Try again" onPress={loadFirstPage} />
          </EmptyState>
        )}
        {loadStatus === 'ready' && (
          <EmptyState
            icon={Watch}
            title="No football workouts"
            message="Start a Football or Soccer workout on your watch. Already have one? Check that Turfprint is allowed to read it."
          >
            <Button label="Check access" variant="secondary" onPress={onOpenSettings} />
          </EmptyState>
        )}
      </ScreenScroll>
    );
  }

  return (
    <>
      <FlatList
        data={workouts}
        contentContainerStyle={contentStyle}
        refreshControl={refreshControl}
        renderItem={({ item }) => (
          <HealthWorkoutRow workout={item} onImport={() => importWithRoute(item.id)} />
        )}
        ListHeaderComponent={
          loadStatus === 'failed' ? (
            <Banner
              icon={CircleAlert}
              tone="negative"
              message={`${errorMessage}.`}
              action={{ label: 'Retry', onPress: loadFirstPage }}
            />
          ) : (
            <AppText variant="label" color="textSecondary">
              New football workouts come in when you open the app. Add any others here.
            </AppText>
          )
        }
        ListFooterComponent={
          nextCursor === null ? null : (
            <Button
              label={loadStatus === 'failed' ? 'Try again' : 'Show older workouts'}
              variant="secondary"
              isLoading={loadStatus === 'loading'}
              onPress={loadNextPage}
            />
          )
        }
      />
      {confirmation && (
        <ConfirmSheet
          title="Add without a map?"
          message={`${ROUTE_PROBLEM_MESSAGES[confirmation.problem]} Without it the game has no heatmap, distance or sprints, and they can't be added later.`}
          confirmLabel="Add without map"
          onConfirm={() => importWorkout(confirmation.workoutId, { requiresRoute: false })}
          onClose={() => setConfirmation(null)}
        />
      )}
    </>
  );
}
