import { computeQuantiles } from '@/logic/math/statistics';
import { createFrame, type Frame, projectColumnsToFrame, projectFromFrame } from '@/logic/pitch/frame';
import type { TrackView } from '@/logic/pitch/trackView';
import { samplePositions } from '@/logic/track/trackShape';

const TAIL_FRACTION = 0.01;
const MARGIN_RATIO = 1.1;

/** Returns the mapped pitch, or the unmarked frame of `ownView` moved and enlarged to hold every player. */
export function fitSharedFrame(ownView: TrackView, teammateViews: readonly TrackView[]): Frame {
  const { frame, pitch, periods } = ownView;
  if (pitch) return frame;
  const positionLists = [ownView, ...teammateViews]
    .map(({ track }) => projectColumnsToFrame(frame, track.projection, samplePositions(track, periods)))
    .filter(({ x }) => x.length > 0);
  if (positionLists.length === 0) return frame;
  const [along, across] = (['x', 'y'] as const).map((axis) => {
    const limits = positionLists.flatMap((positions) =>
      computeQuantiles(positions[axis], [TAIL_FRACTION, 1 - TAIL_FRACTION]),
    );
    const [min, max] = [Math.min(...limits), Math.max(...limits)];
    return { middleM: (min + max) / 2, sizeM: (max - min) * MARGIN_RATIO };
  });
  const scale = Math.max(1, along.sizeM / frame.width, across.sizeM / frame.height);
  const center = projectFromFrame(frame, [along.middleM, across.middleM]);
  return createFrame(center, frame.angleRad, frame.width * scale, frame.height * scale);
}
