import { useScrollToTop } from 'expo-router';
import { useMemo, useRef } from 'react';
import type { FlatList } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Returns a ref for a list that scrolls to the top when its focused tab is pressed. */
export function useScrollToTopRef<Item>() {
  const listRef = useRef<FlatList<Item>>(null);
  const isAnimated = !useReducedMotion();
  // Given the list itself, `useScrollToTop` animates also under reduced motion.
  const scrollerRef = useMemo(
    () => ({
      current: { scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0, animated: isAnimated }) },
    }),
    [isAnimated],
  );
  useScrollToTop(scrollerRef);
  return listRef;
}
