import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonStyles } from '../../theme/commonStyles';
import { Chip } from './Chip';

type Props = {
  label: string;
  options: readonly number[];
  value: number | undefined;
  onChange: (value: number) => void;
};

/** Numbered squares, five to a line. Each is named "<label> <number>". */
export function ScalePicker({ label, options, value, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={commonStyles.wrap}>
      {options.map((option) => (
        <Chip
          key={option}
          label={String(option)}
          accessibleName={`${label} ${option}`}
          textVariant="figureSmall"
          isSelected={option === value}
          onPress={() => onChange(option)}
          style={styles.square}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  square: { flexGrow: 1, flexBasis: '17%', minHeight: 48, paddingHorizontal: 0 },
});
