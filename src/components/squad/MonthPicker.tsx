import { format } from 'date-fns';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';

interface MonthPickerProps {
  /** Any date in the month. */
  date: Date;
  isLatest: boolean;
  onStep(monthCount: number): void;
}

export function MonthPicker({ date, isLatest, onStep }: MonthPickerProps) {
  return (
    <View style={styles.row}>
      <IconButton icon={ChevronLeft} label="Previous month" onPress={() => onStep(-1)} />
      <AppText variant="bodyStrong" aria-live="polite">
        {format(date, 'MMMM yyyy')}
      </AppText>
      <IconButton icon={ChevronRight} label="Next month" isDisabled={isLatest} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', margin: -10 },
});
