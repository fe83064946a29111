import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';

export function PenaltyScreen(): ReactElement {
  return <Screen header={<StackHeader title="Penalty" />}>{null}</Screen>;
}
