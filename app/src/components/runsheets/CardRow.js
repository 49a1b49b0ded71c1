import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { Card, Stack, Text, Touch } from '../kit/index.js';
import CueLabel from './CueLabel.js';
import CueMarks from './CueMarks.js';

/** A cue in a list. `caption` goes beside its label, children under its text, `trailing` at its end. */
export default function CardRow({ card, caption, flag, place, onPress, trailing, children }) {
  const Main = onPress ? Touch : View;
  return (
    <Card edge={card.type} tint={place === 'now' && 'live'} split style={styles.card}>
      <Main onPress={onPress} style={[styles.main, trailing && styles.beforeTrailing]}>
        <Stack row wrap style={styles.top}>
          <CueLabel card={card} />
          {Boolean(caption) && (
            <Text variant="caption" tone="muted">
              {caption}
            </Text>
          )}
          <CueMarks card={card} flag={flag} place={place} />
        </Stack>
        {Boolean(card.text) && <Text tone={card.isCut ? 'muted' : 'text'}>{card.text}</Text>}
        {children}
      </Main>
      {trailing}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  main: { flex: 1, gap: 2, paddingVertical: SPACE.gap, paddingHorizontal: 14 },
  beforeTrailing: { paddingRight: 0 },
  top: { rowGap: 2 },
});
