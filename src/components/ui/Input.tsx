import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors } from '../../theme/colors';
import { radii, sizes, spacing } from '../../theme/metrics';
import { fontFamilies, MAX_TEXT_SCALE } from '../../theme/typography';

// `maxLength` is omitted because it truncates pasted text.
export type InputProps = Omit<ComponentProps<typeof TextInput>, 'maxLength'> & {
  /** The accessible name. */
  label: string;
  hasError?: boolean;
};

export function Input({
  label,
  hasError = false,
  style,
  onFocus,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance="dark"
      placeholderTextColor={colors.mutedText}
      selectionColor={colors.accentText}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      onFocus={(event) => {
        setIsFocused(true);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        styles.input,
        props.multiline && styles.multiline,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.input,
    borderColor: colors.divider,
    // The border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.cardBackground,
    color: colors.text,
    fontFamily: fontFamilies.regular,
    fontSize: 17,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.mutedText },
  invalid: { borderColor: colors.accentText },
});
