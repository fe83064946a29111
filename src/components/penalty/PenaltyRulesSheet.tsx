import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';

const RULES = [
  {
    icon: 'close',
    color: 'accentText',
    title: 'Missing',
    text: 'Aim for a corner and each level of pressure adds 1.5% to your miss chance. Each level of power above 7 adds 8%. Anywhere else, the risk is halved.',
  },
  {
    icon: 'hand-left',
    color: 'statusWarning',
    title: 'Saves',
    text: 'The keeper goes left, centre or right at random, and saves a shot on that side at power 5 or less. From power 6, a shot on target goes in.',
  },
  {
    icon: 'eye',
    color: 'focusAccent',
    title: 'Reading the keeper',
    text: 'A read is practice at watching and committing. It’s no shortcut: call the dive and the keeper may still switch sides.',
  },
  {
    icon: 'speedometer',
    color: 'statusSuccess',
    title: 'Readiness',
    text: 'The share you scored of your last 20 penalties, worth more under pressure. A scenario sets the pressure, and you can adjust it.',
  },
] as const;

export function PenaltyRulesSheet({ onClose }: { onClose: () => void }): ReactElement {
  return (
    <BottomSheet title="How penalties work" onClose={onClose}>
      <AppText color="mutedText">
        This is rehearsal: pick a spot, breathe, commit. It doesn’t predict a real penalty.
      </AppText>
      {RULES.map(({ icon, color, title, text }) => (
        <Card key={title} style={styles.rule}>
          <View style={commonStyles.row}>
            <Icon name={icon} color={color} />
            <AppText role="heading" variant="bodyBold" style={commonStyles.fill}>
              {title}
            </AppText>
          </View>
          <AppText variant="caption" color="mutedText">
            {text}
          </AppText>
        </Card>
      ))}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ rule: { gap: spacing.xs } });
