import { router } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CopyCheck from 'lucide-react-native/icons/copy-check';
import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useSessionStore, useUnits } from '@/hooks/useAccount';
import { joinDetails, preventLineBreaks } from '@/logic/format/details';
import { formatDistance, joinMeasurement } from '@/logic/format/measurement';
import { formatDuration, formatGameDate } from '@/logic/format/time';
import type { Units } from '@/logic/profile/profile';
import type { Session } from '@/logic/session/session';
import type { ImportResult } from '@/store/imports/importResult';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radius, spacing, type ColorName } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

interface RowStatus {
  icon: LucideIcon;
  color: ColorName;
  description: string;
}

interface ImportRowProps {
  title: string;
  result: ImportResult | null | undefined;
  /** Shown while there is no result. */
  pendingStatus: Omit<RowStatus, 'color'>;
  isImporting: boolean;
  /** Set when the title does not say when the game was. */
  showsGameDate?: boolean;
  /** Shown at the end of a row that links to no game. */
  action?: ReactNode;
}

function describeSession({ stats, startedAt }: Session, units: Units, showsGameDate: boolean): string {
  const summary = stats.centroid
    ? joinMeasurement(formatDistance(stats.distanceM, units))
    : `${formatDuration(stats.durationSec)}, no GPS`;
  const details = showsGameDate ? [formatGameDate(startedAt), summary] : [summary];
  return joinDetails(details.map(preventLineBreaks));
}

function getResultStatus(result: ImportResult, sessionDescription: string | undefined): RowStatus {
  if (result.status === 'failed')
    return { icon: CircleAlert, color: 'negative', description: result.userMessage };
  if (result.status === 'cancelled')
    return { icon: CircleMinus, color: 'textSecondary', description: 'Cancelled' };
  if (!sessionDescription)
    return { icon: CircleMinus, color: 'textSecondary', description: 'You deleted this game' };
  return result.status === 'added'
    ? { icon: CircleCheck, color: 'positive', description: joinDetails(['Added', sessionDescription]) }
    : { icon: CopyCheck, color: 'accent', description: joinDetails(['Already here', sessionDescription]) };
}

/** One file or workout with its result. It opens the game when there is one. */
export function ImportRow({
  title,
  result,
  pendingStatus,
  isImporting,
  showsGameDate = false,
  action,
}: ImportRowProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const units = useUnits();
  const maxFontScale = useMaxFontScale('label');
  const sessionId = result && 'sessionId' in result ? result.sessionId : null;
  const session = useSessionStore((state) =>
    sessionId ? state.sessions.find(({ id }) => id === sessionId) : undefined,
  );
  const {
    icon: Icon,
    color,
    description,
  }: RowStatus = result
    ? getResultStatus(result, session && describeSession(session, units, showsGameDate))
    : { ...pendingStatus, color: 'textSecondary' };

  const content = (
    <>
      <View style={styles.icon}>
        {isImporting ? (
          <ActivityIndicator aria-label="Importing" color={colors.accent} />
        ) : (
          <Icon size={22} color={colors[color]} />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="bodyStrong" numberOfLines={2} maxFontSizeMultiplier={maxFontScale}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color={color === 'negative' ? color : 'textSecondary'}
          maxFontSizeMultiplier={maxFontScale}
        >
          {description}
        </AppText>
      </View>
      {session ? <ChevronRight size={18} color={colors.textSecondary} /> : action}
    </>
  );
  if (!session) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={`${title}, ${description}`}
      onPress={() => router.push(`/game/${session.id}`)}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    minHeight: 68,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  icon: { width: 24, alignItems: 'center' },
  texts: { flex: 1, gap: 2 },
}));
