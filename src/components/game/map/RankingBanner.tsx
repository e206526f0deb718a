import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { TimelineSheet } from '@/components/timeline/TimelineSheet';
import { Banner } from '@/components/ui/Banner';
import { preventLineBreaks } from '@/logic/format/details';
import { getRankingExclusion, type RankingExclusion } from '@/logic/ranking/eligibility';
import { MIN_RANKED_DURATION_SEC } from '@/logic/ranking/ranking';
import type { Session } from '@/logic/session/session';

const MESSAGES: Record<RankingExclusion, string> = {
  tooShort: `Not on the leaderboard: this game is under ${preventLineBreaks(`${MIN_RANKED_DURATION_SEC / 60} minutes`)}.`,
  notPitchSized: 'Not on the leaderboard: this track is much bigger than a pitch.',
};

/** Renders nothing for a game that can be ranked. */
export function RankingBanner({ session }: { session: Session }) {
  const exclusion = getRankingExclusion(session.stats);
  const [isTimelineOpen, setIsTimelineOpen] = useState(false);
  const trimAction = { label: 'Trim', onPress: () => setIsTimelineOpen(true) };
  return (
    <>
      {exclusion && (
        <Banner
          icon={Trophy}
          message={MESSAGES[exclusion]}
          action={exclusion === 'notPitchSized' ? trimAction : undefined}
        />
      )}
      {isTimelineOpen && <TimelineSheet session={session} onClose={() => setIsTimelineOpen(false)} />}
    </>
  );
}
