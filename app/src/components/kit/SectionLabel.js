import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import Stack from './Stack.js';
import Text from './Text.js';

/** The small capitals above a group of rows, with an optional figure at the right. */
export default function SectionLabel({ title, detail, tone = 'muted' }) {
  return (
    <Stack row style={styles.label}>
      <Text role="heading" aria-level={2} variant="label" tone={tone} grow>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="label" tone={tone}>
          {detail}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: SPACE.sm } });
