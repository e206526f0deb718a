import { StyleSheet, View } from 'react-native';
import { type Option, PillGroup } from '@/components/ui/Pill';
import type { CardFormat } from './cardFormat';

const FORMAT_OPTIONS: Option<CardFormat>[] = [
  { value: 'square', label: 'Square' },
  { value: 'story', label: 'Story' },
];

export function FormatPicker({
  format,
  onChange,
}: {
  format: CardFormat;
  onChange(format: CardFormat): void;
}) {
  return (
    <View style={styles.picker}>
      <PillGroup label="Size" options={FORMAT_OPTIONS} value={format} onChange={onChange} />
    </View>
  );
}

const styles = StyleSheet.create({ picker: { alignItems: 'center' } });
