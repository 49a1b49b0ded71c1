import { StyleSheet } from 'react-native';
import Labelled from './Labelled.js';
import { useInputStyles } from './useInputStyles.js';

/** Picks a date ("2027-03-14") or, with `mode="time"`, a wall-clock time ("18:55"). */
export default function DateField({ label, hint, error, mode = 'date', value, onChange, style }) {
  const styles = useInputStyles();
  const { paddingHorizontal, paddingVertical, ...box } = StyleSheet.flatten([
    styles.box,
    error && styles.invalid,
  ]);
  const { color, fontSize } = styles.text;
  const look = { ...box, color, fontSize, paddingInline: paddingHorizontal, ...AS_A_FIELD };

  return (
    <Labelled label={label} hint={hint} error={error} style={style}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value ?? ''}
        onChange={(event) => onChange(event.target.value)}
        style={look}
      />
    </Labelled>
  );
}

const AS_A_FIELD = {
  width: '100%',
  minWidth: 0,
  boxSizing: 'border-box',
  borderStyle: 'solid',
  fontFamily: '-apple-system, "Segoe UI", Roboto, sans-serif',
};
