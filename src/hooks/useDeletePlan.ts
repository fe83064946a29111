import { useActions } from './useAppStore';

/** Returns a function that deletes a plan and confirms it with a toast. */
export function useDeletePlan(): (planId: string) => Promise<void> {
  const { deletePlan, showMessage } = useActions();
  return async (planId) => {
    if (await deletePlan(planId)) showMessage('success', 'Plan deleted');
  };
}
