import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';
import { selectUpNext, type UpNext } from '../domain/upNext';
import { useAppState } from './useAppStore';

export function useUpNext(now: Date): UpNext | undefined {
  const records = useAppState(
    useShallow((state) => ({
      plans: state.plans,
      checklistItems: state.checklistItems,
      journalEntries: state.journalEntries,
      focusSessions: state.focusSessions,
      warmupRuns: state.warmupRuns,
      activeWarmups: state.activeWarmups,
    })),
  );
  return useMemo(() => selectUpNext(records, now), [records, now]);
}
