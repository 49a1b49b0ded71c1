import { shownCards } from '@wingcall/rules/show/place.js';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, TYPE } from '../../../constants/tokens.js';
import { LargestScaleContext } from '../../../contexts/LargestScaleContext.js';
import { useDeskText } from '../../../hooks/show/useDeskText.js';
import { fitCues, roomForNumbers } from '../../../utils/show/fitCues.js';
import { Card, Stack, Touch } from '../../kit/index.js';
import CueCard from '../CueCard.js';
import CueLine from '../CueLine.js';
import CueNumbers from '../CueNumbers.js';
import Pane from '../Pane.js';

/**
 * The current beat's cues, as fully as the desk's spare room allows. That room never depends on
 * the form they take, so measuring it cannot loop.
 */
export default function FittedCues({ step, isCrowded, onOpen }) {
  const { isBrief, scale, largestScale } = useDeskText();
  const [room, setRoom] = useState({ width: Infinity, height: Infinity });
  const cards = step ? shownCards(step) : [];
  const { form, numberOfLines } = fitCues(cards, room, scale);
  const minHeight = roomForNumbers(cards, isCrowded ? TYPE.small.lineHeight : undefined);

  return (
    <View
      role="group"
      aria-label="Current cues"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
      style={[styles.room, { minHeight }]}
    >
      <Pane topic={step?.beat.id}>
        {form === 'cards' && (
          <Stack style={styles.cards}>
            {cards.map((card, position) => (
              <CueCard key={position} card={card} />
            ))}
          </Stack>
        )}
        {form === 'lines' && (
          <Touch onPress={onOpen} style={styles.lines}>
            {cards.map((card, position) => (
              <Card key={position} edge={card.type} style={styles.line}>
                <CueLine card={card} numberOfLines={numberOfLines} />
              </Card>
            ))}
          </Touch>
        )}
        {form === 'numbers' && (
          <LargestScaleContext value={isCrowded ? 1 : largestScale}>
            <CueNumbers
              step={step}
              variant={isBrief || isCrowded ? 'small' : 'heading'}
              onPress={onOpen}
            />
          </LargestScaleContext>
        )}
      </Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  // The numbers bring their own margin, as part of their button.
  room: { flex: 1, marginTop: -SPACE.sm },
  cards: { paddingTop: SPACE.sm },
  lines: { paddingTop: SPACE.sm, gap: SPACE.xs },
  line: { paddingHorizontal: SPACE.sm, paddingVertical: SPACE.xs, borderRadius: RADIUS.md },
});
