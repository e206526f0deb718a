import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Carousel, type CarouselPanGesture, type CarouselRef } from 'react-native-reanimated-carousel';
import { ShareCardButton } from '@/components/share/ShareCardButton';
import { OfflineBanner } from '@/components/ui/Banner';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFooter } from '@/components/ui/Screen';
import { formatMonthWithYear } from '@/logic/recap/month';
import type { MonthSummary } from '@/logic/recap/monthSummary';
import { darkColors, radius, spacing } from '@/theme/tokens';
import { BestGamePoster } from './BestGamePoster';
import { ComparisonPoster } from './ComparisonPoster';
import { RecapHeader } from './RecapHeader';
import { StoryProgress } from './StoryProgress';
import { TopStatsPoster } from './TopStatsPoster';
import { type RecapPage, useSquadRankPage } from './useSquadRankPage';

const SWIPE_THRESHOLD = 10;
/** The carousel's data must be constant: when it changes during a turn, the carousel returns to the old page. */
const PAGE_NAMES = ['Best game', 'Top stats', 'Squad rank', 'Against last month'];

/** Leaves vertical drags to a page that scrolls. */
function configurePanGesture(gesture: CarouselPanGesture): void {
  gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]);
}

/** It ignores the `onLayout` that the carousel adds, with which a page would keep its first height for good. */
function StoryPage({ page }: { page: RecapPage }) {
  return (
    <ScrollView contentContainerStyle={styles.page}>
      {page.notice}
      {page.poster}
    </ScrollView>
  );
}

interface RecapStoryProps {
  title: string;
  summary: MonthSummary;
  previousSummary: MonthSummary | null;
}

export function RecapStory({ title, summary, previousSummary }: RecapStoryProps) {
  const carousel = useRef<CarouselRef>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isMotionReduced = useReducedMotion();
  const pages: RecapPage[] = [
    { poster: <BestGamePoster session={summary.bestGame} /> },
    { poster: <TopStatsPoster summary={summary} /> },
    useSquadRankPage(summary.month),
    {
      poster: <ComparisonPoster summary={summary} previousSummary={previousSummary} />,
    },
  ];
  const { poster } = pages[pageIndex];

  function showPage(index: number): void {
    setPageIndex(index);
    carousel.current?.scrollTo({ index, animated: !isMotionReduced });
  }

  return (
    <>
      <StoryProgress pageNames={PAGE_NAMES} pageIndex={pageIndex} onSelect={showPage} />
      <RecapHeader title={title} />
      <View style={styles.banner}>
        <OfflineBanner message="You're offline. Ranks may have changed." />
      </View>
      <Carousel
        ref={carousel}
        data={PAGE_NAMES}
        loop={false}
        renderItem={({ index }) => <StoryPage page={pages[index]} />}
        onConfigurePanGesture={configurePanGesture}
        onSnapToItem={setPageIndex}
        style={styles.carousel}
      />
      <ScreenFooter>
        <View style={styles.controls}>
          <IconButton
            icon={ChevronLeft}
            label="Previous page"
            isDisabled={pageIndex === 0}
            onPress={() => showPage(pageIndex - 1)}
            style={styles.stepButton}
          />
          <View style={styles.share}>
            <ShareCardButton format="story" caption={formatMonthWithYear(summary.month)} isDisabled={!poster}>
              {poster}
            </ShareCardButton>
          </View>
          <IconButton
            icon={ChevronRight}
            label="Next page"
            isDisabled={pageIndex === pages.length - 1}
            onPress={() => showPage(pageIndex + 1)}
            style={styles.stepButton}
          />
        </View>
      </ScreenFooter>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md },
  carousel: { flex: 1 },
  page: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  share: { flex: 1, gap: spacing.xs },
  stepButton: {
    width: 50,
    height: 50,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: darkColors.accentMuted,
  },
});
