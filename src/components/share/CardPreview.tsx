import { useState } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { getCardAspectRatio } from './cardFormat';
import { type CardContent, ShareCard } from './ShareCard';

/** Shows a card as large as the free space allows. A screen reader says `label`. */
export function CardPreview({ label, ...content }: CardContent & { label: string }) {
  const styles = useStyles();
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.min(area.width, area.height * getCardAspectRatio(content.format));
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={(event) => setArea(event.nativeEvent.layout)}
      style={styles.area}
    >
      {width > 0 && (
        <View aria-hidden style={styles.frame}>
          <ShareCard {...content} width={width} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  area: { flex: 1, minHeight: 200, alignItems: 'center', justifyContent: 'center' },
  frame: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
