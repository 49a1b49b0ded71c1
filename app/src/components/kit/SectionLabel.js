import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import Spread from './Spread.js';
import Text from './Text.js';

/** The small capitals above a group of rows, with an optional figure at the right. */
export default function SectionLabel({ title, detail, tone = 'muted' }) {
  return (
    <Spread style={styles.label}>
      <Text role="heading" aria-level={2} variant="label" tone={tone}>
        {title}
      </Text>
      {Boolean(detail) && (
        <Text variant="label" tone={tone}>
          {detail}
        </Text>
      )}
    </Spread>
  );
}

const styles = StyleSheet.create({ label: { paddingTop: SPACE.sm } });
