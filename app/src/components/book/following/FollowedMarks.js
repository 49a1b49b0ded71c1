import { forCalling } from '@wingcall/rules/book/calling.js';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { Stack, Text } from '../../kit/index.js';
import MarkChips from '../MarkChips.js';
import CalledMark from './CalledMark.js';

const Contents = ({ mark }) => (
  <>
    <MarkChips mark={mark} />
    {Boolean(mark.body) && (
      <Text variant="caption" tone="soft" numberOfLines={6}>
        {mark.body}
      </Text>
    )}
  </>
);

/** The marks beside one line in performance mode. A beat is framed on its own line alone. */
export default function FollowedMarks({ marks, lineOf }) {
  return forCalling(marks, lineOf).map((mark) =>
    mark.isLine ? (
      <CalledMark key={mark.id} mark={mark}>
        <Contents mark={mark} />
      </CalledMark>
    ) : (
      <Stack key={mark.id} gap="xs" style={styles.jotting}>
        <Contents mark={mark} />
        {Boolean(mark.elsewhere) && (
          <Text variant="caption" tone="muted">
            Not called here
          </Text>
        )}
      </Stack>
    )
  );
}

const styles = StyleSheet.create({ jotting: { alignItems: 'flex-start', marginBottom: SPACE.sm } });
