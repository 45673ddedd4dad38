import DateTimePicker from '@react-native-community/datetimepicker';
import { parseISO } from 'date-fns/parseISO';
import { Platform } from 'react-native';
import { getLocalDate } from '../../functions/domain/dates';

/**
 * An inline calendar on iOS and a dialog on Android, open while mounted. Dates are 'YYYY-MM-DD'.
 * The calendar calls `onChange` for each change of month too, so only the dialog calls `onDismiss`.
 */
export function DatePicker({
  value,
  maximumDate,
  colorScheme,
  accentColor,
  onChange,
  onDismiss,
}) {
  function handleValueChange(event, date) {
    onChange(getLocalDate(date));
    if (Platform.OS === 'android') {
      onDismiss();
    }
  }

  return (
    <DateTimePicker
      mode="date"
      display={Platform.select({ ios: 'inline', android: 'default' })}
      value={parseISO(value)}
      maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
      themeVariant={colorScheme}
      accentColor={accentColor}
      onValueChange={handleValueChange}
      onDismiss={onDismiss}
    />
  );
}
