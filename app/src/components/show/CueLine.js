import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { comingCueText } from '../../utils/show/comingCueText.js';
import { Stack, Text } from '../kit/index.js';
import CueLabel from '../runsheets/CueLabel.js';

/** A coming cue on one line. A follow-on is set back, since it is not called. */
export default function CueLine({ card, numberOfLines }) {
  return (
    <Stack row wrap gap="none" style={styles.line}>
      <CueLabel card={card} variant={card.isFollowOn ? 'small' : 'heading'} style={styles.label} />
      <Text
        variant="small"
        tone={card.isFollowOn ? 'muted' : 'text'}
        numberOfLines={numberOfLines}
        style={styles.words}
      >
        {comingCueText(card)}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  line: { columnGap: SPACE.sm },
  label: { minWidth: 108 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 140 },
});
