import { SIGN_IN } from '@wingcall/rules/signIn.js';
import { Field } from '../kit/index.js';

/** One field for all six digits, so that paste and autofill work. Anything else is dropped. */
export default function CodeField({ onChange, ...props }) {
  const handleChange = (typed) => onChange(typed.replace(/\D/g, '').slice(0, SIGN_IN.codeDigits));
  return (
    <Field
      autoFocus
      label="6-digit code"
      inputMode="numeric"
      autoComplete="one-time-code"
      isCode
      onChange={handleChange}
      {...props}
    />
  );
}
