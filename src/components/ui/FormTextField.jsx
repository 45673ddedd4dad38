import { Controller } from 'react-hook-form';
import { TextField } from './TextField';

/** A TextField bound to a react-hook-form field, which can then show and focus its error. */
export function FormTextField({ control, name, ...textFieldProps }) {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <TextField
          ref={field.ref}
          value={field.value}
          onChangeText={field.onChange}
          onBlur={field.onBlur}
          error={fieldState.error?.message}
          {...textFieldProps}
        />
      )}
    />
  );
}
