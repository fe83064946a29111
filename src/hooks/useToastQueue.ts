import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { BADGES } from '../domain/badges';
import type { Toast } from '../store/appState';
import { useActions, useAppState } from './useAppStore';
import { useHaptics } from './useHaptics';

const TOAST_DURATIONS_MS: Record<Toast['type'], number> = {
  success: 3000,
  badge: 4000,
  error: 8000,
};

/** Announces the first toast of the queue and dismisses it after its duration. */
export function useToastQueue(): void {
  const toast = useAppState((state) => state.toasts[0]);
  const { dismissToast } = useActions();
  const playHaptic = useHaptics();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(
      toast.type === 'badge' ? `Badge unlocked: ${BADGES[toast.badgeId].name}` : toast.message,
    );
    // A badge follows a save that has its own haptic.
    if (toast.type === 'error') playHaptic('error');
    const timeout = setTimeout(() => dismissToast(toast), TOAST_DURATIONS_MS[toast.type]);
    return () => clearTimeout(timeout);
  }, [toast, dismissToast, playHaptic]);
}
