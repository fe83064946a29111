import type { ReactElement } from 'react';
import { Screen } from '../../components/ui/Screen';
import { StackHeader } from '../../components/ui/StackHeader';

export function JournalEditorScreen(): ReactElement {
  return <Screen header={<StackHeader title="JournalEditor" />}>{null}</Screen>;
}
