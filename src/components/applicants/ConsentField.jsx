import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { formatDate, getLocalDate } from '../../../functions/domain/dates';
import { useServices } from '../../contexts/services-context';
import { useTheme } from '../../theme';
import { CheckboxField } from '../ui/CheckboxField';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** The consent checkbox and its date, as one card of the applicant form. */
export function ConsentField({ control, disabled }) {
  const { DatePicker } = useServices();
  const { colors, isDark } = useTheme();
  const [isPickingDate, setIsPickingDate] = useState(false);
  const givenName = useWatch({ control, name: 'givenName' }).trim();
  const consent = useController({ control, name: 'consentGiven' });
  const date = useController({ control, name: 'consentDate' });
  const error = consent.fieldState.error ?? date.fieldState.error;

  function toggleDatePicker() {
    Keyboard.dismiss();
    setIsPickingDate(!isPickingDate);
  }

  return (
    <Field label="Client consent" error={error?.message}>
      <ListCard tone={error ? 'danger' : undefined}>
        <CheckboxField
          label={`${givenName || 'The client'} has given consent`}
          description="The documents may be stored and sent to Attesta’s AI processor to assess income. Nothing is shared elsewhere."
          checked={consent.field.value}
          onChange={consent.field.onChange}
          isInvalid={consent.fieldState.invalid}
          disabled={disabled}
        />
        <ListRow
          size="compact"
          leading={
            <Icon
              icon={Calendar}
              size={22}
              color="textSecondary"
              strokeWidth={1.8}
            />
          }
          title="Consent date"
          titleColor="textSecondary"
          trailing={
            <Text weight="semibold">{formatDate(date.field.value)}</Text>
          }
          showChevron={!disabled}
          onPress={disabled ? undefined : toggleDatePicker}
        />
        {isPickingDate && (
          <DatePicker
            value={date.field.value}
            maximumDate={getLocalDate()}
            colorScheme={isDark ? 'dark' : 'light'}
            accentColor={colors.primary}
            onChange={date.field.onChange}
            onDismiss={() => setIsPickingDate(false)}
          />
        )}
      </ListCard>
    </Field>
  );
}
