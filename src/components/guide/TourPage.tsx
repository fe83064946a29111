import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import type { TourStep } from './tourSteps';

type Props = { step: TourStep; width: number; isCurrent: boolean };

export function TourPage({ step, width, isCurrent }: Props): ReactElement {
  const { overline, title, color, Illustration, tips } = step;
  return (
    <View aria-hidden={!isCurrent} style={[styles.page, { width }]}>
      <ScrollView contentContainerStyle={commonStyles.screenContent}>
        <Card style={[commonStyles.centered, styles.illustration]}>
          <Illustration />
        </Card>
        <View style={styles.heading}>
          <AppText variant="label" color={color}>
            {overline}
          </AppText>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
        </View>
        {tips.map(({ icon, text }) => (
          <View key={text} style={commonStyles.row}>
            <IconTile icon={icon} color={color} />
            <AppText variant="large" style={commonStyles.fill}>
              {text}
            </AppText>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, flexShrink: 1 },
  illustration: { flexGrow: 1, borderRadius: radii.hero },
  heading: { marginTop: spacing.sm },
});
