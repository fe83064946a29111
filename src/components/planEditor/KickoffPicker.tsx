import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { combineDayAndTime, getDateShortcuts } from '../../domain/kickoff';
import { useServices } from '../../hooks/useAppStore';
import { MINUTE_MS, useNow } from '../../hooks/useNow';
import { commonStyles } from '../../theme/commonStyles';
import { spacing } from '../../theme/metrics';
import { formatDay, formatTime } from '../../utils/formatDate';
import { PickerButton } from '../editor/PickerButton';
import { Chip } from '../ui/Chip';
import { Field } from '../ui/Field';

type Props = {
  /** An ISO instant. */
  value: string;
  onChange: (value: string) => void;
  error: string | undefined;
  isPastAllowed: boolean;
};

export function KickoffPicker({ value, onChange, error, isPastAllowed }: Props): ReactElement {
  const { clock, DateTimePicker } = useServices();
  const now = useNow(MINUTE_MS);
  const [pickerMode, setPickerMode] = useState<'date' | 'time'>();
  const kickoff = new Date(value);
  const changeDay = (day: Date): void => onChange(combineDayAndTime(day, kickoff).toISOString());
  const changeTime = (time: Date): void => onChange(combineDayAndTime(kickoff, time).toISOString());
  const isPickingDate = pickerMode === 'date';

  return (
    <Field label="Kickoff" error={error}>
      <View style={commonStyles.wrap}>
        <PickerButton
          label="Kickoff date"
          valueText={formatDay(kickoff, now)}
          icon="calendar-outline"
          hasError={error !== undefined}
          onPress={() => setPickerMode('date')}
          style={styles.dateButton}
        />
        <PickerButton
          label="Kickoff time"
          valueText={formatTime(kickoff, clock.uses24HourClock())}
          icon="time-outline"
          hasError={error !== undefined}
          onPress={() => setPickerMode('time')}
          style={styles.timeButton}
        />
      </View>
      <View role="radiogroup" aria-label="Kickoff day" style={styles.shortcuts}>
        {getDateShortcuts(now).map(({ label, day }) => (
          <Chip
            key={label}
            label={label}
            isSelected={isSameDay(day, kickoff)}
            onPress={() => changeDay(day)}
            style={styles.shortcut}
          />
        ))}
      </View>
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={isPickingDate ? 'Kickoff date' : 'Kickoff time'}
          initialValue={kickoff}
          minimumDate={isPickingDate && !isPastAllowed ? startOfDay(now) : undefined}
          onConfirm={isPickingDate ? changeDay : changeTime}
          onClose={() => setPickerMode(undefined)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  dateButton: { flexGrow: 8 },
  timeButton: { flexGrow: 1 },
  shortcuts: { ...commonStyles.wrap, gap: spacing.xs + 2 },
  shortcut: { flexGrow: 1, paddingHorizontal: spacing.xs },
});
