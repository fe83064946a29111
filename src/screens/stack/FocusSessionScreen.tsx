import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';

export function FocusSessionScreen(): ReactElement {
  return <Screen header={<StackHeader title="FocusSession" />}>{null}</Screen>;
}
