import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui/TabScreen';

export function PrepareScreen(): ReactElement {
  return (
    <TabScreen overline="Floodlit" title="Prepare">
      {null}
    </TabScreen>
  );
}
