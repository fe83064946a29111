import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

type Props = { title: string; subtitle: string; trailing?: ReactNode; children: ReactNode };

export function ChartCard({ title, subtitle, trailing, children }: Props): ReactElement {
  return (
    <Card style={commonStyles.stack}>
      <View style={commonStyles.row}>
        <View style={commonStyles.fill}>
          <AppText role="heading" variant="bodyBold">
            {title}
          </AppText>
          <AppText variant="caption" color="mutedText">
            {subtitle}
          </AppText>
        </View>
        {trailing}
      </View>
      {children}
    </Card>
  );
}
