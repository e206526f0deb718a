import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useLegalLinks } from '@/hooks/useLegalLinks';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { spacing } from '@/theme/tokens';

export function LegalLinks() {
  const links = useLegalLinks();
  const openUrl = useOpenUrl();
  return (
    <View style={styles.row}>
      {links.map(({ label, url }) => (
        <Touchable key={label} role="link" label={label} onPress={() => openUrl(url)} style={styles.link}>
          <AppText variant="labelStrong" color="accent">
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
  link: { justifyContent: 'center' },
});
