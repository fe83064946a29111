import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui/TabScreen';

export function JournalScreen(): ReactElement {
  return (
    <TabScreen overline="Floodlit" title="Journal">
      {null}
    </TabScreen>
  );
}
