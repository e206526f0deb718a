import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import ChartNoAxesColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { createStylesHook, useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const TABS: Record<string, { label: string; icon: LucideIcon }> = {
  index: { label: 'Home', icon: House },
  insights: { label: 'Insights', icon: ChartNoAxesColumn },
  squad: { label: 'Squad', icon: Users },
};

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon: Icon } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'accent' : 'textSecondary';
        function handlePress() {
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        }
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={handlePress}
            style={styles.tab}
          >
            {isSelected && <View style={styles.indicator} />}
            <Icon size={22} color={colors[color]} strokeWidth={1.75} />
            <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

/** The tab bar covers the bottom inset, so the screens above it have none. */
function TabScreenInsets({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  return <SafeAreaInsetsContext value={{ ...insets, bottom: 0 }}>{children}</SafeAreaInsetsContext>;
}

export function TabNavigator() {
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScreenInsets>{children}</TabScreenInsets>}
      screenOptions={{ headerShown: false }}
    >
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
  indicator: {
    position: 'absolute',
    top: -1,
    width: '60%',
    height: 2,
    borderRadius: 1,
    backgroundColor: colors.accent,
  },
}));
