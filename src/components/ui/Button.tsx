import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { type ColorName, colors, getTint } from '../../theme/colors';
import { commonStyles } from '../../theme/commonStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { backgroundColor: colors.accentFill, textColor: 'onAccentFill' },
  secondary: { backgroundColor: colors.controlBackground, textColor: 'text' },
  warning: { backgroundColor: colors.statusWarning, textColor: 'screenBackground' },
  destructive: { backgroundColor: getTint('accentText'), textColor: 'accentText' },
  plain: { backgroundColor: 'transparent', textColor: 'mutedText' },
} as const;

// Pinned buttons would otherwise leave no room for the content on a small phone.
const MAX_LABEL_SCALE = 1.5;

type Props = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers, where the visible text needs its context. */
  accessibleName?: string;
  variant?: keyof typeof VARIANTS;
  size?: 'small' | 'regular' | 'timer';
  icon?: IconName;
  iconColor?: ColorName;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  accessibleName = label,
  variant = 'primary',
  size = 'regular',
  icon,
  iconColor,
  isDisabled = false,
  style,
}: Props): ReactElement {
  const { backgroundColor, textColor } = VARIANTS[variant];
  const isSmall = size === 'small';
  return (
    <Touchable
      label={accessibleName}
      onPress={onPress}
      disabled={isDisabled}
      style={[commonStyles.centered, styles.button, styles[size], { backgroundColor }, style]}
    >
      {icon && <Icon name={icon} size={isSmall ? 16 : 20} color={iconColor ?? textColor} />}
      <AppText
        variant={isSmall ? 'captionBold' : 'largeBold'}
        color={textColor}
        isCentered
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  small: { paddingHorizontal: spacing.lg, borderRadius: radii.chip },
  regular: { minHeight: sizes.button },
  timer: { minHeight: sizes.timerButton },
  label: { flexShrink: 1 },
});
