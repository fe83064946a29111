import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import { type CSSProperties, type ReactElement, useState } from 'react';
import { BottomSheet } from '../src/components/ui/BottomSheet';
import { Button } from '../src/components/ui/Button';
import type { DateTimePickerProps } from '../src/services/services';
import { colors } from '../src/theme/colors';
import { radii, spacing } from '../src/theme/metrics';
import { fontFamilies } from '../src/theme/typography';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const INPUT_STYLE: CSSProperties = {
  padding: spacing.lg,
  border: `1px solid ${colors.divider}`,
  borderRadius: radii.input,
  background: colors.cardBackground,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: fontFamilies.regular,
  fontSize: 17,
};

/** The native picker renders nothing in a browser, so the preview uses an HTML input. */
export function BrowserDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, initialValue, minimumDate, maximumDate, onConfirm, onClose } = props;
  const inputFormat = INPUT_FORMATS[mode];
  const [text, setText] = useState(format(initialValue, inputFormat));
  const value = parse(text, inputFormat, initialValue);
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      renderFooter={(close) => (
        <Button
          label="Done"
          isDisabled={!isValid(value)}
          onPress={() => close(() => onConfirm(value))}
        />
      )}
    >
      <input
        type={mode}
        aria-label={`Pick a ${mode}`}
        value={text}
        min={minimumDate && format(minimumDate, inputFormat)}
        max={maximumDate && format(maximumDate, inputFormat)}
        onChange={(event) => setText(event.target.value)}
        style={INPUT_STYLE}
      />
    </BottomSheet>
  );
}
