import type { ReactElement } from 'react';
import { countCharacters } from '../../domain/fields';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

type Props = Omit<InputProps, 'hasError'> & {
  value: string;
  /** Shown in the counter. Longer text is kept, and the schema reports it. */
  characterLimit: number;
  isOptional?: boolean;
  error?: string;
};

export function TextField({
  characterLimit,
  isOptional = false,
  error,
  ...inputProps
}: Props): ReactElement {
  const characterCount = countCharacters(inputProps.value);
  const hint =
    isOptional && characterCount === 0 ? 'Optional' : `${characterCount}/${characterLimit}`;
  return (
    <Field label={inputProps.label} hint={hint} error={error}>
      <Input hasError={error !== undefined} {...inputProps} />
    </Field>
  );
}
