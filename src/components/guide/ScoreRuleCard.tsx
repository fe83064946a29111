import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import { formatScore } from '../../utils/formatText';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import type { ScoreRule } from './scoreRules';

export function ScoreRuleCard({ rule }: { rule: ScoreRule }): ReactElement {
  const { title, icon, color, paragraphs, example } = rule;
  return (
    <Card style={commonStyles.stack}>
      <View style={commonStyles.row}>
        <IconTile icon={icon} color={color} />
        <AppText role="heading" variant="heading" style={commonStyles.fill}>
          {title}
        </AppText>
      </View>
      {paragraphs.map((paragraph) => (
        <AppText key={paragraph} color="mutedText">
          {paragraph}
        </AppText>
      ))}
      {example && (
        <View accessible style={styles.example}>
          <AppText variant="label" color={color}>
            Example
          </AppText>
          {example.steps.map(([description, value]) => (
            <View key={description} style={commonStyles.spaceBetween}>
              <AppText color="mutedText" style={styles.description}>
                {description}
              </AppText>
              <AppText variant="bodyBold">{value}</AppText>
            </View>
          ))}
          <View style={[commonStyles.spaceBetween, styles.result]}>
            <AppText variant="bodyBold">You score</AppText>
            <AppText variant="figure" color={color}>
              {formatScore(example.result)}
            </AppText>
          </View>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  example: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderRadius: radii.input,
    backgroundColor: colors.screenBackground,
  },
  description: { flexShrink: 1 },
  result: { paddingTop: spacing.xs, borderTopWidth: 1, borderTopColor: colors.divider },
});
