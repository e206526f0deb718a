import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AnalysisFallback } from '@/components/game/AnalysisFallback';
import { OfflineBanner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import type { Option } from '@/components/ui/Pill';
import { Screen, ScreenFooter, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionTabs } from '@/components/ui/SectionTabs';
import { useCardioStats } from '@/hooks/game/useCardioStats';
import { useGameAnalysis } from '@/hooks/game/useGameAnalysis';
import { useUnits } from '@/hooks/useAccount';
import { useSessionTitle } from '@/hooks/useSession';
import type { Session } from '@/logic/session/session';
import { spacing } from '@/theme/tokens';
import type { CardFormat } from './cardFormat';
import { CardPreview } from './CardPreview';
import { formatCardDate } from './formatCardDate';
import { FormatPicker } from './FormatPicker';
import { getGameCardStats } from './gameCardStats';
import { HeatmapPoster } from './HeatmapPoster';
import { formatStatValue } from './posterStatValue';
import { ShareCardButton } from './ShareCardButton';
import { SummaryPoster } from './SummaryPoster';

type CardKind = 'Summary' | 'Heatmap';

const KIND_OPTIONS: Option<CardKind>[] = [
  { value: 'Summary', label: 'Summary' },
  { value: 'Heatmap', label: 'Heatmap' },
];

export function ShareScreen({ session }: { session: Session }) {
  const [kind, setKind] = useState<CardKind>('Summary');
  const [format, setFormat] = useState<CardFormat>('square');
  const title = useSessionTitle(session);
  const stats = getGameCardStats(session.stats, useCardioStats(session), useUnits());
  const game = useGameAnalysis(session);
  const { thumbnail } = session.stats;
  const heatmap = thumbnail && { thumbnail, analysis: game.status === 'ready' ? game.analysis : null };

  const posterProps = { format, title, stats };
  const poster =
    kind === 'Summary' ? (
      <SummaryPoster {...posterProps} heatmap={heatmap} />
    ) : (
      heatmap && <HeatmapPoster {...posterProps} heatmap={heatmap} />
    );
  const card = { format, caption: formatCardDate(session.startedAt), children: poster };

  return (
    <Screen>
      <ScreenHeader title="Share your game" />
      <SectionTabs label="Card" options={KIND_OPTIONS} value={kind} onChange={setKind} />
      <ScreenScroll contentContainerStyle={styles.content}>
        {heatmap && game.status === 'failed' ? (
          <AnalysisFallback state={game} />
        ) : (
          <OfflineBanner message="You're offline. You can still save a card." />
        )}
        {poster ? (
          <>
            <CardPreview
              {...card}
              label={`${kind} card, ${format}: ${title}, ${formatStatValue(stats[0])}`}
            />
            <FormatPicker format={format} onChange={setFormat} />
          </>
        ) : (
          <EmptyState
            icon={MapPinOff}
            title="No GPS for this session."
            message="You can still share its summary."
          >
            <Button label="See the summary" variant="secondary" onPress={() => setKind('Summary')} />
          </EmptyState>
        )}
      </ScreenScroll>
      <ScreenFooter>
        <ShareCardButton {...card} isDisabled={!poster} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xs },
});
