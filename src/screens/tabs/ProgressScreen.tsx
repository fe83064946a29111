import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui/TabScreen';

export function ProgressScreen(): ReactElement {
  return (
    <TabScreen overline="Floodlit" title="Progress">
      {null}
    </TabScreen>
  );
}
