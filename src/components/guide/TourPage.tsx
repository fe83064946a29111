import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import type { TourStep } from './tourSteps';

// The header, text and footer. On a short screen the illustration shrinks to leave them this height.
const TEXT_HEIGHT = 480;
const ARTWORK_ASPECT_RATIO = 1.8;

type Props = { step: TourStep; isCurrent: boolean };

export function TourPage({ step, isCurrent }: Props): ReactElement {
  const { width, height } = useWindowDimensions();
  const { overline, title, color, Illustration, tips } = step;
  return (
    <View aria-hidden={!isCurrent} style={[styles.page, { width }]}>
      <ScrollView contentContainerStyle={commonStyles.screenContent}>
        <Card tint={color} style={[commonStyles.centered, styles.illustration]}>
          <View
            style={[styles.artwork, { maxWidth: (height - TEXT_HEIGHT) * ARTWORK_ASPECT_RATIO }]}
          >
            <Illustration />
          </View>
        </Card>
        <View>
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
            <AppText style={commonStyles.fill}>{text}</AppText>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, flexShrink: 1 },
  illustration: { flexGrow: 1, padding: spacing.sm, borderRadius: radii.hero },
  artwork: { width: '100%', minWidth: 150 },
});
