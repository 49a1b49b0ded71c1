import { cuesToRestore } from '@wingcall/rules/show/place.js';
import { StyleSheet } from 'react-native';
import { BAR_TEXT_SCALE, SPACE } from '../../constants/tokens.js';
import { Card, Text } from '../kit/index.js';
import CueChips from './CueChips.js';
import CueLine from './CueLine.js';

export const wasRepositioned = (show) => ['jump', 'back'].includes(show.moveKind);

/** After a jump or Back: the cue that each of the `own` departments, or every one, should be in. */
export default function RestoreTo({ live: { show, outline, place }, own = [] }) {
  if (!wasRepositioned(show)) return null;
  const cards = cuesToRestore(outline, place).filter(
    (card) => own.length === 0 || own.includes(card.department)
  );
  if (cards.length === 0) return null;
  return (
    <Card role="group" aria-label="Restore to" tint="accent" style={styles.card}>
      <Text variant="label" tone="accent" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        Restore to
      </Text>
      {own.length > 0 ? (
        cards.map((card) => <CueLine key={card.id} card={card} />)
      ) : (
        <CueChips cards={cards} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACE.gap, paddingVertical: SPACE.sm },
});
