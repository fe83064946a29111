import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';

export function PlanEditorScreen(): ReactElement {
  return <Screen header={<StackHeader title="PlanEditor" />}>{null}</Screen>;
}
