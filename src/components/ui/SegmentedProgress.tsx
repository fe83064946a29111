import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { ProgressBar } from './ProgressBar';

type Props = {
  /** The relative length of each segment. */
  weights: readonly number[];
  /** Whole segments done plus the fraction of the current one, such as 2.4. */
  position: number;
  color: ColorName;
};

export function SegmentedProgress({ weights, position, color }: Props): ReactElement {
  return (
    <View style={styles.row}>
      {weights.map((weight, index) => (
        <ProgressBar
          key={index}
          fraction={position - index}
          color={color}
          style={{ flex: weight }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.xs } });
