import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useLayoutEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useKeyboardOverlap } from '@/hooks/useKeyboardOverlap';
import { createStylesHook } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';

const DISMISS_DISTANCE = 80;
/** In points per second. */
const DISMISS_VELOCITY = 800;
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) };

export interface BottomSheetProps {
  title: string;
  /** Called for the Close button, a tap outside, a downward swipe, Android back and the accessibility escape. */
  onClose(): void;
  /** The main actions, which stay visible below the scrolling `children`. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A sheet that is open while it is mounted. It hides while a link or notification opens another screen. */
export function BottomSheet(props: BottomSheetProps) {
  // `Overlay` mounts the content in a later render, so this does not blur the sheet's own `autoFocus` field.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => Keyboard.dismiss();
  }, []);
  if (!useIsFocused()) return null;
  return (
    <Overlay>
      <SheetView {...props} />
    </Overlay>
  );
}

function SheetView({ title, onClose, footer, children }: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const keyboardOverlap = useKeyboardOverlap();
  const endPadding = { paddingBottom: spacing.md + (keyboardOverlap > 0 ? 0 : insets.bottom) };
  const maxTitleScale = useMaxFontScale('headline');
  const offsetY = useSharedValue(height / 2);

  useAndroidBack(onClose);
  useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate((event) => offsetY.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }, isSuccessful) => {
      if (isSuccessful && (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY))
        scheduleOnRN(onClose);
      offsetY.set(withTiming(0, SLIDE_TIMING));
    });
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return (
    <View style={[styles.scrim, { paddingTop: insets.top + spacing.lg }]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={() => onClose()} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.sheet, { paddingBottom: keyboardOverlap }, slideStyle]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            <View style={styles.titleRow}>
              <AppText
                role="heading"
                variant="heading"
                numberOfLines={3}
                maxFontSizeMultiplier={maxTitleScale}
                style={styles.title}
              >
                {title}
              </AppText>
              <IconButton icon={X} label="Close" color="textSecondary" onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, !footer && endPadding]}
        >
          {children}
        </ScrollView>
        {Boolean(footer) && <View style={[styles.footer, endPadding]}>{footer}</View>}
      </Animated.View>
    </View>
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
  title: { flex: 1, paddingVertical: 6 },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingTop: 12 },
  content: { gap: 12, paddingHorizontal: spacing.md, paddingTop: spacing.xs },
}));
