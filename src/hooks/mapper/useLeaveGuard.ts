import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

/** Blocks any navigation that would remove the screen while `hasUnsavedChanges` is true. */
export function useLeaveGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isLeaveAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isLeaveBlocked: blockedAction !== null,
    cancelLeave: () => setBlockedAction(null),
    confirmLeave(): void {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    /** Stops blocking navigation, as after a save. */
    allowLeave(): void {
      isLeaveAllowedRef.current = true;
    },
  };
}
