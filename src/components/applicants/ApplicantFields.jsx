import { Controller, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  formatAbn,
  isValidAbn,
  normaliseAbn,
} from '../../../functions/domain/abn';
import { APPLICANT_TYPE_LABELS } from '../../../functions/domain/applicants';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { spacing } from '../../theme';
import { FormSegmentedControl } from '../ui/FormSegmentedControl';
import { FormTextField } from '../ui/FormTextField';
import { TextField } from '../ui/TextField';

// These are a client's names, so the phone must not autofill the broker's own.
const NAME_INPUT_PROPS = {
  autoCapitalize: 'words',
  autoComplete: 'off',
  autoCorrect: false,
  enterKeyHint: 'next',
  submitBehavior: 'submit',
};

/** The name, type, employer and ABN fields of the applicant `form`. */
export function ApplicantFields({ form, disabled }) {
  const { control, setFocus } = form;
  const isLargeText = useIsLargeText();
  const isEmployee = useWatch({ control, name: 'type' }) === 'payg';
  const nameProps = { ...NAME_INPUT_PROPS, control, disabled };

  return (
    <>
      <View style={isLargeText ? styles.stackedNames : styles.names}>
        <FormTextField
          {...nameProps}
          name="givenName"
          label="Given name"
          onSubmitEditing={() => setFocus('familyName')}
          style={!isLargeText && styles.name}
        />
        <FormTextField
          {...nameProps}
          name="familyName"
          label="Family name"
          onSubmitEditing={() => setFocus('employerName')}
          style={!isLargeText && styles.name}
        />
      </View>
      <FormSegmentedControl
        control={control}
        name="type"
        label="Applicant type"
        optionLabels={APPLICANT_TYPE_LABELS}
        disabled={disabled}
      />
      <FormTextField
        {...nameProps}
        name="employerName"
        label={isEmployee ? 'Employer' : 'Business name'}
        isOptional
        onSubmitEditing={() => setFocus('abn')}
      />
      <Controller
        control={control}
        name="abn"
        render={({ field, fieldState }) => (
          <TextField
            ref={field.ref}
            label={isEmployee ? 'Employer ABN' : 'Business ABN'}
            isOptional
            hint={`11 digits, usually ${isEmployee ? 'at the top of a payslip' : 'on a tax return or an invoice'}`}
            inputMode="numeric"
            disabled={disabled}
            value={field.value}
            isValid={isValidAbn(normaliseAbn(field.value))}
            error={fieldState.error?.message}
            onChangeText={text => field.onChange(formatAbn(text))}
            onBlur={() => form.trigger('abn')}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: 'row', gap: spacing.md },
  stackedNames: { gap: spacing.xl },
  name: { flex: 1 },
});
