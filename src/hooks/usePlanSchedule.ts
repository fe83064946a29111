import { useMemo } from 'react';
import { getPlanSchedule, type PlanSchedule } from '../domain/planSchedule';
import { useAppState } from './useAppStore';

export function usePlanSchedule(now: Date): PlanSchedule {
  const plans = useAppState((state) => state.plans);
  const journalEntries = useAppState((state) => state.journalEntries);
  return useMemo(() => getPlanSchedule(plans, journalEntries, now), [plans, journalEntries, now]);
}
