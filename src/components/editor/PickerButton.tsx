import type { ReactElement } from 'react';
import { Keyboard, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from '../ui/AppText';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

type Props = {
  label: string;
  valueText: string;
  icon: IconName;
  onPress: () => void;
  hasError?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** Looks like an input and opens a picker. Its accessible name is "<label>: <valueText>". */
export function PickerButton(props: Props): ReactElement {
  const { label, valueText, icon, onPress, hasError = false, style } = props;
  return (
    <Touchable
      label={`${label}: ${valueText}`}
      onPress={() => {
        Keyboard.dismiss();
        onPress();
      }}
      style={[commonStyles.row, styles.button, hasError && styles.invalid, style]}
    >
      <Icon name={icon} size={20} color="accentText" />
      <AppText variant="large" style={styles.text}>
        {valueText}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: '100%',
    minHeight: sizes.input,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
  invalid: { borderColor: colors.accentText },
  text: { flexShrink: 1 },
});
