import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { createStylesHook } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const DISMISS_DISTANCE = 80;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps {
  title: string;
  onClose(): void;
  /** False while the sheet holds unsaved input: then a tap outside it or a swipe does not close it. */
  isDismissible?: boolean;
  children: ReactNode;
}

/** A sheet that is open while it is mounted. It hides while a link or notification opens another screen. */
export function BottomSheet(props: BottomSheetProps) {
  if (!useIsFocused()) return null;
  return (
    <Overlay>
      <SheetView {...props} />
    </Overlay>
  );
}

function SheetView({ title, onClose, isDismissible = true, children }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const offsetY = useSharedValue(height / 2);

  useAndroidBack(onClose);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (isDismissible && event.translationY > DISMISS_DISTANCE) scheduleOnRN(onClose);
      offsetY.set(withTiming(0, SLIDE_TIMING));
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={isDismissible ? onClose : undefined}
      />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText role="heading" variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.md }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: 2,
    backgroundColor: colors.accentMuted,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs, paddingLeft: spacing.md },
  title: { flex: 1 },
  content: { gap: 12, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
}));
