import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IMPROVE_AREA_LABELS, type MatchPlan } from '../../domain/plan';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon, type IconName } from '../ui/Icon';
import { Tag } from '../ui/Tag';

type DetailProps = {
  icon: IconName;
  color: 'focusAccent' | 'mutedText';
  label: string;
  text: string;
};

function Detail({ icon, color, label, text }: DetailProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`} style={styles.detail}>
      <Icon name={icon} size={18} color={color} />
      <AppText color={color} style={commonStyles.fill}>
        {text}
      </AppText>
    </View>
  );
}

export function GoalCard({ plan }: { plan: MatchPlan }): ReactElement {
  return (
    <Card style={commonStyles.stack}>
      <View style={styles.goal}>
        <AppText role="heading" variant="label" color="mutedText">
          My goal
        </AppText>
        <AppText variant="largeBold">{plan.goal}</AppText>
      </View>
      <View style={commonStyles.wrap}>
        <Tag text={IMPROVE_AREA_LABELS[plan.improveArea]} color="statusWarning" />
        <Tag text={`Intensity ${plan.intensity}`} color="accentText" />
      </View>
      <View style={styles.details}>
        <Detail icon="chatbubble-ellipses" color="focusAccent" label="Cue" text={plan.focusCue} />
        {plan.note ? (
          <Detail icon="document-text" color="mutedText" label="Note" text={plan.note} />
        ) : null}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  goal: { gap: spacing.xs },
  details: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  detail: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
});
