import Target from 'lucide-react-native/icons/target';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { preventLineBreaks } from '@/logic/format/details';
import { splitReadText } from '@/logic/read/gameRead';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

/** The group makes `split` return each figure, with its unit, at an odd index. */
const FIGURE_PATTERN = /(\d+(?:[.,]\d+)*(?:%| (?:km\/h|mph|km|mi|min|m|yd|h|s)\b)?)/;

function Paragraph({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <AppText selectable style={styles.paragraph}>
      {text.split(FIGURE_PATTERN).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText key={index} variant="bodyStrong" color="accent" style={styles.paragraph}>
            {preventLineBreaks(part)}
          </AppText>
        ),
      )}
    </AppText>
  );
}

export function ReadText({ text }: { text: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('headline');
  const { headline, paragraphs, suggestion } = splitReadText(text);
  return (
    <>
      <Card style={styles.article}>
        <AppText role="heading" variant="title" testID="read-headline" maxFontSizeMultiplier={maxFontScale}>
          {headline}
        </AppText>
        <View style={styles.divider} />
        {paragraphs.map((paragraph, index) => (
          <Paragraph key={index} text={paragraph} />
        ))}
      </Card>
      <Card
        title="Try next time"
        accessory={<Target size={18} color={colors.accent} />}
        style={styles.suggestion}
      >
        <Paragraph text={suggestion} />
      </Card>
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  article: { gap: spacing.md, paddingVertical: 20 },
  divider: { width: 40, height: 2, borderRadius: radius.pill, backgroundColor: colors.accent },
  paragraph: { lineHeight: 24 },
  suggestion: { gap: spacing.sm, borderColor: colors.accentMuted, backgroundColor: colors.surfaceRaised },
}));
