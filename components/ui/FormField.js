import { useController } from 'react-hook-form';

import TextField from './TextField';

/** A TextField bound to react-hook-form. `format` rewrites the text on each keystroke. */
export default function FormField({ control, name, rules, format, ...textFieldProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name, rules });

  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={(text) => onChange(format ? format(text) : text)}
      onBlur={onBlur}
      error={error?.message}
      {...textFieldProps}
    />
  );
}
