import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { createStylesHook } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

const DOT_SIZE = 2;
const DOT_MARGIN = 4;

/** Wraps only between `details`. Each has a leading dot, which is clipped at the start of a line. */
export function GameSubtitle({ details }: { details: string[] }) {
  const styles = useStyles();
  const maxFontScale = useMaxFontScale('label');
  return (
    <View accessible role="group" aria-label={details.join(', ')} style={styles.clip}>
      <View style={styles.row}>
        {details.map((detail, index) => (
          <View key={index} style={styles.detail}>
            <View style={styles.dot} />
            <AppText
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={maxFontScale}
              style={styles.text}
            >
              {detail}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  clip: { overflow: 'hidden' },
  row: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -(DOT_SIZE + 2 * DOT_MARGIN) },
  detail: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center' },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginHorizontal: DOT_MARGIN,
    borderRadius: radius.pill,
    backgroundColor: colors.textSecondary,
  },
  text: { flexShrink: 1 },
}));
