import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppContext } from '../context/AppContext';
import { useAppState } from './useAppStore';
import { useRootNavigation } from './useRootNavigation';

/** Opens the summary of a run that ended with the timer closed, once the calling screen has focus. */
export function useWarmupSummaryRedirect(): void {
  const { store } = useAppContext();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const runId = useAppState((state) => state.warmupResult?.run.id);

  useEffect(() => {
    // Read from the store, because a summary that closed in this commit has dismissed its result.
    if (isFocused && store.getState().warmupResult) navigation.navigate('WarmupTimer');
  }, [isFocused, runId, store, navigation]);
}
