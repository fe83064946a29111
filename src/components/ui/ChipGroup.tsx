import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { Chip } from './Chip';

type Props<T extends string> = {
  label: string;
  options: readonly T[];
  value: T | undefined;
  onChange: (value: T) => void;
  getOptionLabel: (option: T) => string;
  /** Stretches the chips to fill each line. */
  isStretched?: boolean;
};

export function ChipGroup<T extends string>({
  label,
  options,
  value,
  onChange,
  getOptionLabel,
  isStretched = false,
}: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={commonStyles.wrap}>
      {options.map((option) => (
        <Chip
          key={option}
          label={getOptionLabel(option)}
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={isStretched && styles.stretchedChip}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stretchedChip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
