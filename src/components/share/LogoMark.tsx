import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { darkColors, heatRamp } from '@/theme/tokens';

/** The pitch of assets/icon.svg, with wider strokes and solid fills for small sizes. */
export function LogoMark({ width }: { width: number }) {
  return (
    <Svg width={width} height={(width * 520) / 740} viewBox="142 252 740 520">
      <Circle cx={664} cy={420} r={130} fill={heatRamp[2]} opacity={0.6} />
      <Circle cx={664} cy={420} r={88} fill={heatRamp[5]} />
      <Circle cx={664} cy={420} r={48} fill={heatRamp[8]} />
      <G fill="none" stroke={darkColors.accent} strokeWidth={36} strokeLinejoin="round">
        <Rect x={162} y={272} width={700} height={480} rx={44} />
        <Path d="M512 272v480M162 422h84v180h-84M862 422h-84v180h84" />
        <Circle cx={512} cy={512} r={84} />
      </G>
    </Svg>
  );
}
