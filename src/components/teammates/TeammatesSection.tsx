import { router } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { openSquadTab } from '@/components/squad/openSquadTab';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SkeletonList } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import type { ServerValue } from '@/hooks/squad/useServerValue';
import { useSquads } from '@/hooks/squad/useSquads';
import { useTeammates } from '@/hooks/squad/useTeammates';
import { useUnits } from '@/hooks/useAccount';
import { formatDistance, joinMeasurement } from '@/logic/format/measurement';
import type { Session } from '@/logic/session/session';
import { canHaveTeammates, type Teammate } from '@/logic/squad/teammates';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

function StatusText({ children }: { children: ReactNode }) {
  return (
    <AppText variant="label" color="textSecondary">
      {children}
    </AppText>
  );
}

function LoadStatus({ state }: { state: ServerValue<unknown> }) {
  if (state.status === 'offline')
    return <StatusText>{"Teammates will show when you're back online."}</StatusText>;
  if (state.status !== 'failed') return <SkeletonList label="Looking for teammates" heights={[12, 12]} />;
  return (
    <>
      <StatusText>{"Couldn't load your teammates."}</StatusText>
      <Button label="Retry" variant="secondary" onPress={state.refresh} />
    </>
  );
}

function TeammateButton({ sessionId, teammate }: { sessionId: string; teammate: Teammate }) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('label');
  const distance = joinMeasurement(formatDistance(teammate.totals.distanceM, useUnits()));
  return (
    <Touchable
      label={`Head-to-head with ${teammate.displayName}`}
      onPress={() => router.push(`/game/${sessionId}/head-to-head/${teammate.uid}`)}
      style={styles.teammate}
    >
      <Avatar name={teammate.displayName} size={48} ringColor={colors.comparison} />
      <AppText
        variant="labelStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.name}
      >
        {teammate.displayName}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {distance}
      </AppText>
    </Touchable>
  );
}

function TeammateList({ session }: { session: Session }) {
  const teammates = useTeammates(session, { includeTracks: false });
  if (teammates.isWaitingForUpload)
    return <StatusText>Teammates will show once this game has uploaded.</StatusText>;
  if (!teammates.value) return <LoadStatus state={teammates} />;
  if (teammates.value.length === 0) return <StatusText>No squad mate has added this game yet.</StatusText>;
  return (
    <>
      <StatusText>Tap a player to compare.</StatusText>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.list}
        contentContainerStyle={styles.listContent}
      >
        {teammates.value.map((teammate) => (
          <TeammateButton key={teammate.uid} sessionId={session.id} teammate={teammate} />
        ))}
      </ScrollView>
      <Button
        label="Squad replay"
        icon={CirclePlay}
        variant="secondary"
        onPress={() => router.push(`/game/${session.id}/squad-replay`)}
      />
    </>
  );
}

function TeammatesContent({ session }: { session: Session }) {
  const squads = useSquads();
  if (!squads.value) return <LoadStatus state={squads} />;
  if (squads.value.length > 0) return <TeammateList session={session} />;
  return (
    <>
      <StatusText>Start a squad to compare this game with the people who played it.</StatusText>
      <Button label="Go to Squad" icon={Users} variant="secondary" onPress={openSquadTab} />
    </>
  );
}

/** Renders nothing for a game that can match no other. */
export function TeammatesSection({ session }: { session: Session }) {
  if (!canHaveTeammates(session.stats)) return null;
  return (
    <Card title="Teammates in this game">
      <TeammatesContent session={session} />
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: -spacing.md },
  listContent: { gap: spacing.xs, paddingHorizontal: spacing.sm },
  teammate: { minWidth: 72, maxWidth: 152, paddingHorizontal: spacing.xs, alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: spacing.xs },
});
