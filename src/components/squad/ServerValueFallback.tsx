import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonList } from '@/components/ui/Skeleton';
import type { ServerValue } from '@/hooks/squad/useServerValue';

interface ServerValueFallbackProps {
  state: ServerValue<unknown>;
  /** What is loaded, for example "the leaderboard". */
  subject: string;
  skeletonHeights: number[];
}

/** The loading, offline and error states. When `state` has a value, it only reports a failed update. */
export function ServerValueFallback({ state, subject, skeletonHeights }: ServerValueFallbackProps) {
  switch (state.status) {
    case 'loading':
      return <SkeletonList label={`Loading ${subject}`} heights={skeletonHeights} />;
    case 'offline':
      return (
        <EmptyState
          icon={CloudOff}
          title="No connection"
          message={`We'll load ${subject} when you're back online.`}
        />
      );
    case 'failed':
      return (
        <EmptyState
          icon={CloudAlert}
          title={`Couldn't load ${subject}`}
          message="Check your connection and try again."
        >
          <Button label="Retry" variant="secondary" onPress={state.refresh} />
        </EmptyState>
      );
    case 'ready':
      return state.hasFailed ? (
        <Banner
          icon={CloudAlert}
          tone="negative"
          message={`Couldn't update ${subject}.`}
          action={{ label: 'Retry', onPress: state.refresh }}
        />
      ) : null;
  }
}
