import { useNavigation } from '@react-navigation/native';
import type { RootNavigation } from '../navigation/routes';

/** Navigates to stack screens from a tab screen or a hook. */
export function useRootNavigation(): RootNavigation {
  return useNavigation<RootNavigation>();
}
