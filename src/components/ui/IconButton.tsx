import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  variant?: 'filled' | 'plain';
};

export function IconButton({
  label,
  icon,
  onPress,
  color,
  variant = 'filled',
}: Props): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[commonStyles.centered, variant === 'filled' && styles.filled]}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  filled: { borderRadius: radii.input, backgroundColor: colors.cardBackground },
});
