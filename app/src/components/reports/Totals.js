import { Abreast, Stack, Text } from '../kit/index.js';

/** A report's headline times, two to a line on a phone. */
export default function Totals({ totals }) {
  if (totals.length === 0) return null;
  return (
    <Abreast leastWidth={130}>
      {totals.map(({ label, value }) => (
        <Stack key={label} gap="none">
          <Text variant="caption" tone="soft">
            {label}
          </Text>
          <Text variant="heading">{value}</Text>
        </Stack>
      ))}
    </Abreast>
  );
}
