import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useUnits } from '@/hooks/useAccount';
import type { GameAnalysis } from '@/logic/analysis/analyzeRecording';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { formatSprint, formatSprintCount } from '../formatSprint';
import type { SprintPath } from './layers';

interface SprintStepperProps {
  analysis: GameAnalysis;
  /** In order of time, and not empty. */
  paths: readonly SprintPath[];
  selectedPath?: SprintPath;
  onSelect(path: SprintPath | undefined): void;
}

/** The selected sprint's time, length and speed. Stepping past either end clears the selection. */
export function SprintStepper({ analysis, paths, selectedPath, onSelect }: SprintStepperProps) {
  const units = useUnits();
  const maxFontScale = useMaxFontScale('label');
  const index = selectedPath ? paths.indexOf(selectedPath) : -1;
  const sprint = selectedPath && formatSprint(analysis, selectedPath.sprint, units);
  const title = sprint ? sprint.summary : formatSprintCount(analysis, paths.length);
  const description = sprint
    ? `Sprint ${index + 1} of ${paths.length}, at ${sprint.time}`
    : 'Tap one for details';
  return (
    <View style={styles.row}>
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText
          variant="bodyStrong"
          color={sprint ? 'accent' : 'textPrimary'}
          maxFontSizeMultiplier={maxFontScale}
        >
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={maxFontScale}>
          {description}
        </AppText>
      </View>
      <IconButton
        icon={ChevronLeft}
        label="Previous sprint"
        color="accent"
        onPress={() => onSelect(paths[(sprint ? index : paths.length) - 1])}
      />
      <IconButton
        icon={ChevronRight}
        label="Next sprint"
        color="accent"
        onPress={() => onSelect(paths[index + 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 6 },
  texts: { flex: 1 },
});
