import Stack from './Stack.js';
import Text from './Text.js';

/** A control with its label above, and its error or hint below. */
export default function Labelled({ label, hint, error, style, children }) {
  return (
    <Stack gap="xs" style={style}>
      {Boolean(label) && (
        <Text aria-hidden variant="small" bold tone="soft">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="small" tone="danger">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </Stack>
  );
}
