import { StyleSheet, View } from 'react-native';
import { LogoMark } from '@/components/share/LogoMark';
import { darkColors } from '@/theme/tokens';

/** The home screen icon, which is dark in both themes. */
export function AppIcon() {
  return (
    <View aria-hidden style={styles.icon}>
      <LogoMark width={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    borderWidth: 1,
    borderColor: darkColors.border,
    backgroundColor: darkColors.background,
  },
});
