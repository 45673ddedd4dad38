import { useFormState, useWatch, get } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import {
  BUSINESS_METHOD_LABELS,
  POLICY_CATEGORY_LABELS,
  VARIABLE_PAY_METHOD_LABELS,
} from '../../../functions/domain/policies';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { heights, spacing } from '../../theme';
import { FieldError } from '../ui/Field';
import { FormSegmentedControl } from '../ui/FormSegmentedControl';
import { FormTextField } from '../ui/FormTextField';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';

const METHOD_HINTS = {
  payslips: 'Averages the uploaded pay periods.',
  ytd: 'Needs at least three months of year-to-date figures.',
  average: 'Uses the latest year alone when it is more than 20% lower.',
  latest: 'Uses the most recent tax year.',
  lower: 'Uses the lower of the two latest tax years.',
};

/** Every setting of a lender policy, bound to the form's `control`. */
export function PolicyFields({ control }) {
  const [variablePayMethod, businessMethod] = useWatch({
    control,
    name: ['variablePayMethod', 'businessMethod'],
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Policy name"
        hint="Usually the lender’s name. Reports show it."
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <FormSegmentedControl
        control={control}
        name="variablePayMethod"
        label="Annualise variable pay from"
        optionLabels={VARIABLE_PAY_METHOD_LABELS}
        hint={METHOD_HINTS[variablePayMethod]}
      />
      <FormSegmentedControl
        control={control}
        name="businessMethod"
        label="Business income"
        optionLabels={BUSINESS_METHOD_LABELS}
        hint={METHOD_HINTS[businessMethod]}
      />
      <ListCard>
        <NumberRow
          control={control}
          name="growthCapPct"
          label="Business growth cap"
          description="Leave blank for no cap"
          unit="%"
        />
        <NumberRow
          control={control}
          name="casualWeeksPerYear"
          label="Casual weeks a year"
          description="From 26 to 52"
        />
      </ListCard>

      <SectionHeader title="Included by default" style={styles.sectionHeader} />
      <ListCard>
        {Object.entries(POLICY_CATEGORY_LABELS).map(([category, label]) => (
          <NumberRow
            key={category}
            control={control}
            name={`defaultPcts.${category}`}
            label={label}
            unit="%"
          />
        ))}
      </ListCard>
    </>
  );
}

// The input is too narrow for a message, so it goes under the row.
function NumberRow({ control, name, label, description, unit }) {
  const isLargeText = useIsLargeText();
  const error = get(useFormState({ control, name }).errors, name);

  return (
    <>
      <ListRow
        size="compact"
        title={label}
        subtitle={description}
        trailing={
          <FormTextField
            control={control}
            name={name}
            showsErrorMessage={false}
            accessibilityLabel={label}
            inputMode="numeric"
            maxLength={3}
            selectTextOnFocus
            trailing={
              unit && (
                <Text color="textSecondary" style={styles.unit}>
                  {unit}
                </Text>
              )
            }
            style={isLargeText ? styles.wideField : styles.field}
            boxStyle={styles.box}
            inputStyle={styles.input}
          />
        }
      />
      {error && (
        <View style={styles.error}>
          <FieldError message={error.message} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginBottom: -spacing.md },
  error: { paddingHorizontal: spacing.card, paddingBottom: 10 },
  field: { width: 88 },
  wideField: { width: 140 },
  box: { minHeight: heights.touchTarget },
  input: { textAlign: 'right' },
  unit: { marginLeft: -10, marginRight: spacing.md },
});
