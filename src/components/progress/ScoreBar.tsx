import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { ProgressBar } from '../ui/ProgressBar';

type Props = { label: string; value: string; fraction: number; color: ColorName };

/** A label and a value above a bar. Its parent carries the accessible name. */
export function ScoreBar({ label, value, fraction, color }: Props): ReactElement {
  return (
    <View style={styles.bar}>
      <View style={commonStyles.spaceBetween}>
        <AppText variant="caption" color="mutedText" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="captionBold" style={styles.value}>
          {value}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} color={color} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.xs },
  label: { flexShrink: 1 },
  value: { marginLeft: 'auto' },
});
