import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { type ColorName, colors } from '../../theme/colors';
import {
  fontFamilies,
  MAX_DISPLAY_TEXT_SCALE,
  MAX_TEXT_SCALE,
  textStyles,
  type TextVariant,
} from '../../theme/typography';

type Props = TextProps & { variant?: TextVariant; color?: ColorName; isCentered?: boolean };

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}: Props): ReactElement {
  const variantStyle = textStyles[variant];
  const isDisplay = variantStyle.fontFamily === fontFamilies.display;
  return (
    <Text
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_TEXT_SCALE : MAX_TEXT_SCALE}
      style={[variantStyle, { color: colors[color] }, isCentered && { textAlign: 'center' }, style]}
      {...textProps}
    />
  );
}
