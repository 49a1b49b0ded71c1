import { StyleSheet } from 'react-native';
import { BAR_TEXT_SCALE } from '../../../constants/tokens.js';
import { Chip, IconDisc, Row, Stack, Text } from '../../kit/index.js';

/** A column of the file, with some of its values and the name of what it is read as. */
export default function ColumnRow({ column: { letter, samples }, readAs, isIgnored, ...props }) {
  return (
    <Row
      leading={
        <IconDisc size={32} tone="soft">
          <Text variant="caption" bold maxFontSizeMultiplier={BAR_TEXT_SCALE}>
            {letter}
          </Text>
        </IconDisc>
      }
      {...props}
    >
      <Stack row wrap gap="xs" style={styles.reading}>
        <Text variant="small" tone="muted" numberOfLines={1} style={styles.samples}>
          {samples.join(', ')}
        </Text>
        <Chip title={readAs} tone={isIgnored ? 'soft' : 'live'} />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  reading: { marginTop: 2 },
  samples: { flexGrow: 1, flexShrink: 1, flexBasis: 90 },
});
