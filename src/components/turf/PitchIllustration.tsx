import { Circle, Path } from 'react-native-svg';
import { turfColors } from '@/theme/tokens';
import { ILLUSTRATION_FRAME } from './illustration';
import { TurfView } from './TurfView';

/** A pitch with a dotted track, for empty states. */
export function PitchIllustration() {
  return (
    <TurfView frame={ILLUSTRATION_FRAME}>
      <Path
        d="M20 52 C34 50 34 31 46 31 S60 44 70 41 S84 28 87 20"
        fill="none"
        stroke={turfColors.player}
        strokeWidth={0.9}
        strokeLinecap="round"
        strokeDasharray="0.1 2.6"
      />
      <Circle cx={87} cy={20} r={2.1} fill={turfColors.player} />
    </TurfView>
  );
}
