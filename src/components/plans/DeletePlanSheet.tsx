import type { ReactElement } from 'react';
import type { MatchPlan } from '../../domain/plan';
import { formatPlanTitle } from '../../utils/formatText';
import { ConfirmSheet } from '../ui/ConfirmSheet';

type Props = { plan: MatchPlan; onConfirm: () => void; onClose: () => void };

export function DeletePlanSheet({ plan, ...sheetProps }: Props): ReactElement {
  return (
    <ConfirmSheet
      title="Delete this plan?"
      message={`${formatPlanTitle(plan)} and its kit list will be deleted. Your journal, warm-ups and focus sessions are kept.`}
      confirmLabel="Delete plan"
      {...sheetProps}
    />
  );
}
