import { useController } from 'react-hook-form';
import { Field } from './Field';
import { SegmentedControl } from './SegmentedControl';

/** A labelled SegmentedControl bound to a react-hook-form field. `optionLabels` maps each value to its label. */
export function FormSegmentedControl({
  control,
  name,
  label,
  hint,
  optionLabels,
  disabled,
}) {
  const { field, fieldState } = useController({ control, name });
  const options = Object.keys(optionLabels).map(value => ({
    value,
    label: optionLabels[value],
  }));

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        disabled={disabled}
      />
    </Field>
  );
}
