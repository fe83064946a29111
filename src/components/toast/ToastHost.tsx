import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { spacing } from '../../theme/metrics';
import { Entrance } from '../ui/Entrance';
import { ToastCard } from './ToastCard';

type Props = { position: { top: number } | { bottom: number } };

/**
 * Shows the current toast on the focused screen.
 * Each screen has a host, because only the screen knows where its footer is.
 */
export function ToastHost({ position }: Props): ReactElement | null {
  const toast = useAppState((state) => state.toasts[0]);
  const { dismissToast } = useActions();
  const isFocused = useIsFocused();
  if (!toast || !isFocused) return null;
  return (
    <Entrance
      key={toast.type === 'badge' ? toast.badgeId : toast.message}
      motion="rise"
      style={[styles.host, position]}
    >
      <ToastCard toast={toast} onDismiss={() => dismissToast(toast)} />
    </Entrance>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: spacing.lg, right: spacing.lg },
});
