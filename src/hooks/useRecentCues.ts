import { useMemo } from 'react';
import { getRecentCues } from '../domain/cues';
import { useAppState } from './useAppStore';

export function useRecentCues(): string[] {
  const plans = useAppState((state) => state.plans);
  const focusSessions = useAppState((state) => state.focusSessions);
  return useMemo(() => getRecentCues(plans, focusSessions), [plans, focusSessions]);
}
