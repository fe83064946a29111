import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  type Control,
  type FieldPath,
  type FieldPathValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { type HostInstance, View } from 'react-native';
import { useFormScroll } from './FormScrollView';

type FieldProps<Value> = {
  value: Value;
  onChange: (value: Value) => void;
  error: string | undefined;
};

/** Passed to a text input, these keep the whole field in view while the input has the focus. */
type FocusHandlers = { onFocus: () => void; onBlur: () => void };

type Props<Values extends FieldValues, Name extends FieldPath<Values>> = {
  control: Control<Values>;
  name: Name;
  children: (
    field: FieldProps<FieldPathValue<Values, Name>>,
    focusHandlers: FocusHandlers,
  ) => ReactNode;
};

/** Subscribes to one form value, so that a change renders this field alone. */
export function FormField<Values extends FieldValues, Name extends FieldPath<Values>>({
  control,
  name,
  children,
}: Props<Values, Name>): ReactElement {
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name });
  const { scrollFieldToTop, revealField } = useFormScroll();
  const viewRef = useRef<HostInstance>(null);
  const [isFocused, setIsFocused] = useState(false);

  // After a failed submit, react-hook-form calls `focus` on the first invalid field.
  useImperativeHandle(ref, () => ({ focus: () => scrollFieldToTop(viewRef.current) }), [
    scrollFieldToTop,
  ]);

  // `revealField` changes with the viewport height, so this also runs when the keyboard opens.
  useEffect(() => {
    if (isFocused) revealField(viewRef.current);
  }, [isFocused, revealField]);

  return (
    <View
      ref={viewRef}
      onLayout={() => {
        if (isFocused) revealField(viewRef.current);
      }}
    >
      {children(
        { value, onChange, error: fieldState.error?.message },
        { onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false) },
      )}
    </View>
  );
}
