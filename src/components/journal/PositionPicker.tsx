import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Position, POSITION_LABELS, POSITIONS } from '../../domain/journal';
import { commonStyles } from '../../theme/commonStyles';
import { Chip } from '../ui/Chip';

type Props = { value: Position | undefined; onChange: (position: Position) => void };

export function PositionPicker({ value, onChange }: Props): ReactElement {
  return (
    <View role="radiogroup" aria-label="Position" style={commonStyles.wrap}>
      {POSITIONS.map((position) => (
        <Chip
          key={position}
          label={position}
          accessibleName={`${position}, ${POSITION_LABELS[position]}`}
          isSelected={position === value}
          onPress={() => onChange(position)}
          style={styles.chip}
        />
      ))}
    </View>
  );
}

// Four to a line.
const styles = StyleSheet.create({ chip: { flexGrow: 1, flexBasis: '21%', paddingHorizontal: 0 } });
