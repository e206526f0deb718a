import { useMemo } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { computeIllustrationContours, ILLUSTRATION_FRAME } from '@/components/turf/illustration';
import { TurfView } from '@/components/turf/TurfView';
import { turfColors } from '@/theme/tokens';

const SPRINTS = [
  { d: 'M44 58 Q66 60 91 47', x: 91, y: 47 },
  { d: 'M52 38 Q72 40 88 27', x: 88, y: 27 },
  { d: 'M60 50 Q46 44 30 46', x: 30, y: 46 },
];

export function WelcomeIllustration() {
  const contours = useMemo(() => computeIllustrationContours(), []);
  return (
    <TurfView frame={ILLUSTRATION_FRAME} contours={contours}>
      {SPRINTS.map(({ d, x, y }) => (
        <G key={d}>
          <Path d={d} fill="none" stroke={turfColors.sprint} strokeWidth={0.6} strokeLinecap="round" />
          <Circle cx={x} cy={y} r={1.1} fill={turfColors.sprint} />
        </G>
      ))}
    </TurfView>
  );
}
