import type { ReactElement } from 'react';
import type { ColorName } from '../../theme/colors';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

export type Insight = { title: string; subtitle: string; icon: IconName; color: ColorName };

/** One finding in words, or what a chart still needs. */
export function InsightCard({ title, subtitle, icon, color }: Insight): ReactElement {
  return (
    <Card accessible>
      <ListRow leading={<IconTile icon={icon} color={color} />} title={title} subtitle={subtitle} />
    </Card>
  );
}
