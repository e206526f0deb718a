import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getTurfFrame } from '@/components/replay/getTurfFrame';
import { ReplayControls } from '@/components/replay/ReplayControls';
import { ReplayMarkers, type ReplayPlayer } from '@/components/replay/ReplayMarkers';
import { useReplayClock } from '@/components/replay/useReplayClock';
import { TurfView } from '@/components/turf/TurfView';
import { getSharedReplayRanges } from '@/logic/squad/replayRanges';

interface SharedReplayProps {
  label: string;
  ownPlayer: ReplayPlayer;
  teammates: readonly ReplayPlayer[];
  /** SVG elements under the markers. */
  children?: ReactNode;
}

export function SharedReplay({ label, ownPlayer, teammates, children }: SharedReplayProps) {
  const teammateViews = teammates.map(({ view }) => view);
  const clock = useReplayClock(getSharedReplayRanges(ownPlayer.view, teammateViews));
  const frame = getTurfFrame(ownPlayer.view);
  return (
    <>
      <View>
        <TurfView label={label} frame={frame}>
          {children}
        </TurfView>
        <ReplayMarkers clock={clock} players={[...teammates, ownPlayer]} frame={frame} />
      </View>
      <ReplayControls clock={clock} originT={ownPlayer.view.periods[0].startT} />
    </>
  );
}
