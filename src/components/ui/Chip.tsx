import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, spacing } from '../../theme/metrics';
import type { TextVariant } from '../../theme/typography';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  accessibleName?: string;
  textVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
};

/** One option of a single choice. */
export function Chip({
  label,
  isSelected,
  onPress,
  accessibleName = label,
  textVariant = 'captionBold',
  style,
}: Props): ReactElement {
  return (
    <Touchable
      role="radio"
      label={accessibleName}
      aria-checked={isSelected}
      onPress={onPress}
      style={[commonStyles.centered, styles.chip, isSelected && styles.selected, style]}
    >
      <AppText variant={textVariant} color={isSelected ? 'onAccentFill' : 'mutedText'} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    backgroundColor: colors.cardBackground,
  },
  selected: { backgroundColor: colors.accentFill },
});
