import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';

// Above this scale, "Communication" breaks mid-word on a 320-point screen.
const MAX_TITLE_SCALE = 1.6;

export type Insight = { title: string; subtitle: string; icon: IconName; color: ColorName };

/** One finding in words, or what a chart still needs. */
export function InsightCard({ title, subtitle, icon, color }: Insight): ReactElement {
  return (
    <Card accessible style={commonStyles.row}>
      <IconTile icon={icon} color={color} />
      <View style={commonStyles.fill}>
        <AppText variant="bodyBold" maxFontSizeMultiplier={MAX_TITLE_SCALE}>
          {title}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {subtitle}
        </AppText>
      </View>
    </Card>
  );
}
