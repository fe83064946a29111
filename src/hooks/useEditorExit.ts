import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLeaveGuard } from './useLeaveGuard';

type EditorExit = {
  hasUnsavedChanges: boolean;
  isExiting: boolean;
  /** Whether a Close or Android back is waiting for `confirmDiscard` or `cancelDiscard`. */
  isDiscardPending: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Removes the guard, then calls `navigate`. */
  exitEditor: (navigate: () => void) => void;
};

/** Blocks every navigation that would remove the screen while `isDirty` is true. */
export function useEditorExit(isDirty: boolean): EditorExit {
  const [exit, setExit] = useState<{ navigate: () => void }>();
  const hasUnsavedChanges = isDirty && !exit;
  const guard = useLeaveGuard(hasUnsavedChanges, Keyboard.dismiss);

  // In an effect, because the guard blocks until a render has disabled it.
  useEffect(() => exit?.navigate(), [exit]);

  function exitEditor(navigate: () => void): void {
    // The editor navigates once: the first exit wins, and it replaces a blocked navigation.
    guard.cancelLeave();
    setExit((current) => current ?? { navigate });
  }

  return {
    hasUnsavedChanges,
    isExiting: exit !== undefined,
    isDiscardPending: guard.isLeavePending,
    confirmDiscard: () => exitEditor(guard.leaveScreen),
    cancelDiscard: guard.cancelLeave,
    exitEditor,
  };
}
