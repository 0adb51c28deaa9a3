import DateTimePicker from '@react-native-community/datetimepicker';
import { useCallback } from 'react';
import { Platform } from 'react-native';

// The native pickers work in the device's time zone. Noon keeps the day through a clock change.
function parseLocalDate(isoDate) {
  const [year, month, day] = isoDate.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

function formatLocalDate(date) {
  const utcDate = new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()));
  return utcDate.toISOString().slice(0, 10);
}

/**
 * Every date is a string such as "1990-04-12". `onChange` and `onDismiss` must be stable: Android
 * resets its dialog to `value` whenever one of them changes.
 */
function NativeDatePicker({ label, value, minimumDate, maximumDate, onChange, onDismiss }) {
  const reportDate = useCallback((_event, date) => onChange(formatLocalDate(date)), [onChange]);

  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      locale="en-NZ"
      themeVariant="dark"
      accessibilityLabel={label}
      value={parseLocalDate(value)}
      minimumDate={parseLocalDate(minimumDate)}
      maximumDate={parseLocalDate(maximumDate)}
      onValueChange={reportDate}
      onDismiss={onDismiss}
    />
  );
}

/** Android's picker is a dialog that reports once. The iOS picker is a view that reports each turn. */
export const deviceDatePicker = { Picker: NativeDatePicker, isDialog: Platform.OS === 'android' };
