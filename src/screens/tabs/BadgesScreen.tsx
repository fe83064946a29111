import type { ReactElement } from 'react';
import { TabScreen } from '../../components/ui/TabScreen';

export function BadgesScreen(): ReactElement {
  return (
    <TabScreen overline="Floodlit" title="Badges">
      {null}
    </TabScreen>
  );
}
