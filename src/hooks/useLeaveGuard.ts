import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

type LeaveGuard = {
  /** Whether a blocked navigation is waiting for `leaveScreen` or `cancelLeave`. */
  isLeavePending: boolean;
  leaveScreen: () => void;
  cancelLeave: () => void;
};

/**
 * Blocks a navigation that would remove the screen while `isUnsaved` is true, and calls `onBlock`.
 * The navigation continues by itself if `isUnsaved` becomes false.
 */
export function useLeaveGuard(isUnsaved: boolean, onBlock?: () => void): LeaveGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(isUnsaved, ({ data }) => {
    setBlockedAction(data.action);
    onBlock?.();
  });

  useEffect(() => {
    if (blockedAction && !isUnsaved) navigation.dispatch(blockedAction);
  }, [blockedAction, isUnsaved, navigation]);

  return {
    isLeavePending: blockedAction !== undefined && isUnsaved,
    leaveScreen() {
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelLeave: () => setBlockedAction(undefined),
  };
}
