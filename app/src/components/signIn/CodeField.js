import { SIGN_IN } from '@wingcall/rules/signIn.js';
import { StyleSheet } from 'react-native';
import { TYPE } from '../../constants/tokens.js';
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
      inputStyle={styles.code}
      onChange={handleChange}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: TYPE.title.fontSize,
    fontWeight: '800',
    letterSpacing: 10,
    textAlign: 'center',
  },
});
