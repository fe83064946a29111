import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { BottomSheet } from '../components/ui/BottomSheet';
import { Button } from '../components/ui/Button';
import { colors } from '../theme/colors';
import { deviceClock } from './deviceClock';
import type { DateTimePickerProps } from './services';

function AndroidDateTimePicker(props: DateTimePickerProps): null {
  const { mode, initialValue, minimumDate, maximumDate, onConfirm, onClose } = props;
  // Opening again resets the dialog's selection, so a re-render must not do it.
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value: initialValue,
      minimumDate,
      maximumDate,
      is24Hour: deviceClock.uses24HourClock(),
      onValueChange: (_event, value) => {
        onConfirm(value);
        onClose();
      },
      onDismiss: onClose,
      onError: onClose,
    });
  });
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosDateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, initialValue, minimumDate, maximumDate, onConfirm, onClose } = props;
  const [value, setValue] = useState(initialValue);
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      renderFooter={(close) => (
        <Button label="Done" onPress={() => close(() => onConfirm(value))} />
      )}
    >
      <NativeDateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        themeVariant="dark"
        accentColor={colors.accentText}
        onValueChange={(_event, selectedValue) => setValue(selectedValue)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

export const DeviceDateTimePicker =
  Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker;

const styles = StyleSheet.create({ picker: { alignSelf: 'center' } });
