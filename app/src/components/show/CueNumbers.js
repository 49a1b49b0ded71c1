import { calledCards, shownCards } from '@wingcall/rules/show/place.js';
import { StyleSheet } from 'react-native';
import { SIZE, SPACE } from '../../constants/tokens.js';
import { countOf } from '../../utils/wording.js';
import { Chip, Touch } from '../kit/index.js';
import CueLabel from '../runsheets/CueLabel.js';

/** The numbers to call on a beat, side by side, as a button for the rest. */
export default function CueNumbers({ step, variant, onPress }) {
  const called = calledCards(step);
  const followOnCount = shownCards(step).length - called.length;
  return (
    <Touch onPress={() => onPress()} style={styles.numbers}>
      {called.map((card, position) => (
        <CueLabel key={position} card={card} variant={variant} style={styles.number} />
      ))}
      {followOnCount > 0 && <Chip title={countOf(followOnCount, 'follow-on')} />}
    </Touch>
  );
}

const styles = StyleSheet.create({
  numbers: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: SPACE.gap,
  },
  number: { gap: SPACE.xs },
});
