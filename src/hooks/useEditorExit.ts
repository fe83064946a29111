import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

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
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const [exit, setExit] = useState<{ navigate: () => void }>();
  const hasUnsavedChanges = isDirty && !exit;

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

  // In an effect, because the guard blocks until a render has disabled it.
  useEffect(() => exit?.navigate(), [exit]);

  // The first exit wins, so the editor navigates once.
  const exitEditor = (navigate: () => void): void => setExit((current) => current ?? { navigate });

  return {
    hasUnsavedChanges,
    isExiting: exit !== undefined,
    isDiscardPending: blockedAction !== undefined && !exit,
    confirmDiscard() {
      if (blockedAction) exitEditor(() => navigation.dispatch(blockedAction));
    },
    cancelDiscard: () => setBlockedAction(undefined),
    exitEditor,
  };
}
