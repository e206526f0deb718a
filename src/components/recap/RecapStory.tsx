import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { ShareCardButton } from '@/components/share/ShareCardButton';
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
import { useCarouselPan } from './useCarouselPan';
import { type RecapPage, useSquadRankPage } from './useSquadRankPage';

/** The carousel's data must be constant: if it changes during a transition, the carousel returns to the previous page. */
const PAGE_NAMES = ['Best game', 'Top stats', 'Squad rank', 'Against last month'];

/** Does not forward the `onLayout` prop that the carousel injects, which would fix the page at its initial height. */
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
  const panProps = useCarouselPan(PAGE_NAMES.length, setPageIndex);
  const isMotionReduced = useReducedMotion();
  const pages: RecapPage[] = [
    { poster: <BestGamePoster session={summary.bestGame} /> },
    { poster: <TopStatsPoster summary={summary} /> },
    useSquadRankPage(summary.month),
    { poster: <ComparisonPoster summary={summary} previousSummary={previousSummary} /> },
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
      <Carousel
        ref={carousel}
        data={PAGE_NAMES}
        loop={false}
        renderItem={({ index }) => <StoryPage page={pages[index]} />}
        {...panProps}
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
  carousel: { flex: 1 },
  page: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  share: { flex: 1 },
  stepButton: {
    width: 50,
    height: 50,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: darkColors.accentMuted,
  },
});
