import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { createStylesHook } from '@/theme/theme';
import { darkColors, intensityColors, radius, turfColors } from '@/theme/tokens';
import { computeIllustrationContours, ILLUSTRATION_FRAME } from '../turf/illustration';
import { TurfView } from '../turf/TurfView';

// The previews draw constant sample data. They use the dark colours in both themes, as turf does.

const PREVIEW_SIZE = { width: 84, height: 60 };
const { accent, accentMuted, textPrimary } = darkColors;

const SPRINTS = [
  { curve: 'M52 50 Q70 52', x: 88, y: 42 },
  { curve: 'M44 33 Q62 36', x: 80, y: 22 },
  { curve: 'M62 42 Q78 40', x: 94, y: 30 },
];
const TEXT_LINE_WIDTHS = [64, 56, 62, 36];
const BLOCK_HEIGHTS = [26, 31, 24, 40, 28, 8, 27, 22, 18];
const ZONE_WIDTHS = [6, 10, 16, 20, 8];

export function PitchPreview() {
  const contours = useMemo(() => computeIllustrationContours(), []);
  return (
    <TurfView frame={ILLUSTRATION_FRAME} contours={contours} aspectRatio={1.85}>
      {SPRINTS.map(({ curve, x, y }) => (
        <G key={curve}>
          <Path
            d={`${curve} ${x} ${y}`}
            fill="none"
            stroke={turfColors.sprint}
            strokeWidth={0.7}
            strokeLinecap="round"
          />
          <Circle cx={x} cy={y} r={1.3} fill={turfColors.sprint} />
        </G>
      ))}
    </TurfView>
  );
}

function PreviewFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.frame}>
      <Svg {...PREVIEW_SIZE}>{children}</Svg>
    </View>
  );
}

export function ReadPreview() {
  return (
    <PreviewFrame>
      <Rect x={10} y={10} width={42} height={7} rx={3.5} fill={textPrimary} />
      {TEXT_LINE_WIDTHS.map((width, index) => (
        <Rect
          key={index}
          x={10}
          y={24 + index * 7.5}
          width={width}
          height={3.5}
          rx={1.75}
          fill={accentMuted}
        />
      ))}
      <Rect x={32} y={24} width={14} height={3.5} rx={1.75} fill={accent} />
      <Rect x={50} y={39} width={16} height={3.5} rx={1.75} fill={accent} />
    </PreviewFrame>
  );
}

export function MovementPreview() {
  const maxHeight = Math.max(...BLOCK_HEIGHTS);
  return (
    <PreviewFrame>
      {BLOCK_HEIGHTS.map((height, index) => (
        <Rect
          key={index}
          x={9 + index * 7.5}
          y={50 - height}
          width={5.5}
          height={height}
          rx={1.5}
          fill={height === maxHeight ? accent : accentMuted}
        />
      ))}
    </PreviewFrame>
  );
}

function LinePath({ path, color }: { path: string; color: string }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

export function CardioPreview() {
  return (
    <PreviewFrame>
      <LinePath
        path="M8 34l5-14 4 6 5-11 4 9 5-13 5 10 3 13h5l4-17 5 7 4-11 5 9 5-6 4 8 5-4"
        color={intensityColors[3]}
      />
      {ZONE_WIDTHS.map((width, index) => {
        const x = ZONE_WIDTHS.slice(0, index).reduce((sum, earlierWidth) => sum + earlierWidth + 2, 8);
        return (
          <Rect key={index} x={x} y={44} width={width} height={6} rx={2} fill={intensityColors[index]} />
        );
      })}
    </PreviewFrame>
  );
}

export function InsightsPreview() {
  const trend = 'M8 44l11-6 11 3 11-11 11 4 10-10 11-9';
  return (
    <PreviewFrame>
      <Path d={`${trend}V52H8z`} fill={accent} fillOpacity={0.14} />
      <LinePath path={trend} color={accent} />
      <Circle cx={73} cy={15} r={3.5} fill={darkColors.positive} />
    </PreviewFrame>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    borderRadius: radius.picture,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: darkColors.surfaceRaised,
  },
}));
