import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import type { Point } from '@/logic/geo/projection';
import type { CornerSelection } from '@/logic/mapper/pitchDraft';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import type { DraftStore } from './draftStore';

const SELECTIONS: CornerSelection[] = [0, 1, 2, 3, 'all'];
const NUDGES: { direction: string; icon: LucideIcon; offsetM: Point }[] = [
  { direction: 'west', icon: ArrowLeft, offsetM: [-1, 0] },
  { direction: 'north', icon: ArrowUp, offsetM: [0, 1] },
  { direction: 'south', icon: ArrowDown, offsetM: [0, -1] },
  { direction: 'east', icon: ArrowRight, offsetM: [1, 0] },
];

/** Moves one corner, or the whole pitch, a metre at a time. */
export function NudgeControls({ draftStore }: { draftStore: DraftStore }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('label');
  const selection = useStore(draftStore, (state) => state.selection);
  const { selectCorner, nudgeSelection } = draftStore.getState();
  const selectionName = selection === 'all' ? 'All four' : `Corner ${selection + 1}`;
  const nextSelection = SELECTIONS[(SELECTIONS.indexOf(selection) + 1) % SELECTIONS.length];
  return (
    <View style={styles.row}>
      <Touchable
        label={`${selectionName}. Choose what to move`}
        onPress={() => selectCorner(nextSelection)}
        style={styles.selector}
      >
        <AppText variant="labelStrong" color="accent" maxFontSizeMultiplier={maxFontScale}>
          {selectionName}
        </AppText>
        <ChevronsUpDown size={14} color={colors.accent} />
      </Touchable>
      {NUDGES.map(({ direction, icon, offsetM }) => (
        <IconButton
          key={direction}
          icon={icon}
          label={`Move ${selectionName.toLowerCase()} ${direction}`}
          onPress={() => nudgeSelection(offsetM)}
          style={styles.arrow}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: spacing.xs },
  selector: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
  },
  arrow: { flexGrow: 0.4, borderRadius: radius.button, backgroundColor: colors.surfaceRaised },
}));
