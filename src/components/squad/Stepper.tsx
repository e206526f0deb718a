import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

interface StepperProps {
  label: string;
  /** Completes the buttons' spoken labels, for example "month" in "Next month". */
  stepName: string;
  isFirst?: boolean;
  isLast: boolean;
  onStep(stepCount: 1 | -1): void;
}

export function Stepper({ label, stepName, isFirst, isLast, onStep }: StepperProps) {
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        label={`Previous ${stepName}`}
        isDisabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <AppText variant="bodyStrong" aria-live="polite">
        {label}
      </AppText>
      <IconButton
        icon={ChevronRight}
        label={`Next ${stepName}`}
        isDisabled={isLast}
        onPress={() => onStep(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', margin: -10 },
});
