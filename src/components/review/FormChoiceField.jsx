import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Field } from '../ui/Field';
import { FilterChip } from '../ui/FilterChip';

/** Chips bound to a react-hook-form field that holds one key of `options`. */
export function FormChoiceField({ control, name, label, options, onChange }) {
  const { field, fieldState } = useController({
    control,
    name,
    rules: { onChange },
  });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View style={styles.chips}>
        {Object.entries(options).map(([key, optionLabel]) => (
          <FilterChip
            key={key}
            label={optionLabel}
            selected={key === field.value}
            onPress={() => field.onChange(key)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
