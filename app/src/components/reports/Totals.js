import { StyleSheet } from 'react-native';
import { Stack, Text } from '../kit/index.js';

/** A report's headline times, two to a line on a phone. */
export default function Totals({ totals }) {
  if (totals.length === 0) return null;
  return (
    <Stack row wrap>
      {totals.map(({ label, value }) => (
        <Stack key={label} gap="none" style={styles.total}>
          <Text variant="caption" tone="soft">
            {label}
          </Text>
          <Text variant="heading">{value}</Text>
        </Stack>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, flexBasis: 130 } });
