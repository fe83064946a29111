import type { ComponentProps, ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { TextField } from '../ui/TextField';
import { FormField } from './FormField';
import { useFormScroll } from './FormScrollView';

const MULTILINE_MIN_HEIGHT = 92;
// A taller text scrolls inside its input, which keeps the caret visible and leaves room for the error.
const MULTILINE_VIEWPORT_FRACTION = 0.5;

type Props<Values extends FieldValues> = Omit<
  ComponentProps<typeof TextField>,
  'value' | 'error'
> & {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
};

export function FormTextField<Values extends FieldValues>({
  control,
  name,
  onChangeText,
  ...textFieldProps
}: Props<Values>): ReactElement {
  const { viewportHeight } = useFormScroll();
  const maxHeight = viewportHeight && viewportHeight * MULTILINE_VIEWPORT_FRACTION;
  const minHeight = Math.min(MULTILINE_MIN_HEIGHT, maxHeight ?? Infinity);
  return (
    <FormField control={control} name={name}>
      {({ value, onChange, error }, focusHandlers) => (
        <TextField
          value={value}
          error={error}
          onChangeText={(text) => {
            onChange(text as typeof value);
            onChangeText?.(text);
          }}
          style={textFieldProps.multiline && { minHeight, maxHeight }}
          {...focusHandlers}
          {...textFieldProps}
        />
      )}
    </FormField>
  );
}
