import { useController } from 'react-hook-form';
import Field from './Field.js';

/** Binds a kit control (`as`, by default `Field`) to one value of a `useDraftForm` form. */
export default function FormField({ form, name, as: Control = Field, ...props }) {
  const { field, fieldState } = useController({ control: form.control, name });
  const { ref, value, onChange, onBlur } = field;
  const typing = Control === Field && {
    ref,
    onBlur,
    onSubmit: props.multiline ? undefined : form.submit,
  };
  return (
    <Control
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      {...typing}
      {...props}
    />
  );
}
