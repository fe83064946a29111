import { useMemo } from 'react';
import { type ChecklistItem, getPlanChecklist } from '../domain/checklist';
import { useAppState } from './useAppStore';

export function usePlanChecklist(planId: string | undefined): ChecklistItem[] {
  const checklistItems = useAppState((state) => state.checklistItems);
  return useMemo(
    () => (planId === undefined ? [] : getPlanChecklist(checklistItems, planId)),
    [checklistItems, planId],
  );
}
