import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { darkColors, spacing } from '@/theme/tokens';

const PHONE_SIZE = { width: 390, maxHeight: 844 };
const MIN_SIDE_BY_SIDE_WIDTH = 860;

/** Shows `panel` beside a phone-sized app in a wide window, and behind a handle at the edge in a narrow one. */
export function DevLayout({ panel, children }: { panel: ReactNode; children: ReactNode }) {
  const isWide = useWindowDimensions().width >= MIN_SIDE_BY_SIDE_WIDTH;
  const [isOpen, setIsOpen] = useState(false);
  const panelStyle = isWide ? styles.frame : [styles.coveringPanel, !isOpen && styles.hidden];
  return (
    <View style={[styles.page, isWide && styles.widePage]}>
      <View style={isWide ? styles.frame : styles.fill}>{children}</View>
      <View style={panelStyle}>
        <View style={styles.header}>
          <AppText variant="heading">Dev panel</AppText>
          {!isWide && <IconButton icon={X} label="Close dev panel" onPress={() => setIsOpen(false)} />}
        </View>
        <ScrollView contentContainerStyle={styles.panelContent}>{panel}</ScrollView>
      </View>
      {!isWide && !isOpen && (
        <Touchable
          testID="dev-panel-handle"
          label="Open dev panel"
          onPress={() => setIsOpen(true)}
          style={styles.handle}
        >
          <Wrench size={11} color={darkColors.onAccent} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: '#2B2926' },
  widePage: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.md,
  },
  fill: { flex: 1 },
  frame: {
    ...PHONE_SIZE,
    height: '100%',
    overflow: 'hidden',
    borderRadius: 28,
    backgroundColor: darkColors.background,
  },
  coveringPanel: { position: 'absolute', inset: 0, paddingTop: 48, backgroundColor: darkColors.background },
  hidden: { display: 'none' },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
  panelContent: { gap: 12, padding: spacing.md, paddingTop: 0 },
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    minWidth: 15,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: darkColors.comparison,
  },
});
