import { endOfDay } from 'date-fns/endOfDay';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { toCalendarDate } from '../../domain/fields';
import { useServices } from '../../hooks/useAppStore';
import { MINUTE_MS, useNow } from '../../hooks/useNow';
import { formatRelativeDay } from '../../utils/formatDate';
import { PickerButton } from '../editor/PickerButton';
import { Field } from '../ui/Field';

type Props = {
  /** A `YYYY-MM-DD` date. */
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
};

export function MatchDatePicker({ value, onChange, error }: Props): ReactElement {
  const { DateTimePicker } = useServices();
  const now = useNow(MINUTE_MS);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const day = parseISO(value);
  return (
    <Field label="Match date" error={error}>
      <PickerButton
        label="Match date"
        valueText={formatRelativeDay(day, now)}
        icon="calendar-outline"
        hasError={error !== undefined}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Match date"
          initialValue={day}
          maximumDate={endOfDay(now)}
          onConfirm={(date) => onChange(toCalendarDate(date))}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
