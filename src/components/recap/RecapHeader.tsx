import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { navigateBack } from '@/components/ui/navigateBack';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/theme/tokens';

export function RecapHeader({ title }: { title: string }) {
  return (
    <View style={styles.header}>
      <SectionLabel style={styles.title}>{title}</SectionLabel>
      <IconButton icon={X} label="Close recap" onPress={navigateBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.md, paddingRight: spacing.xs },
  title: { flex: 1 },
});
