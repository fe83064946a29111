import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';

export function WarmupPickerScreen(): ReactElement {
  return <Screen header={<StackHeader title="WarmupPicker" />}>{null}</Screen>;
}
