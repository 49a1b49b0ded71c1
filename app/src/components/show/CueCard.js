import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { Card, Chip, Stack, Text } from '../kit/index.js';
import CueLabel from '../runsheets/CueLabel.js';

const SIZES = {
  own: { label: 'display', text: 'heading' },
  usual: { label: 'heading', text: 'body' },
  other: { label: 'small', text: 'small', tone: 'soft', mostLines: 2 },
};

/** A cue of the current beat. `emphasis` is `own` for the follower's departments, else `other`. */
export default function CueCard({ card, emphasis = 'usual' }) {
  const { label, text, tone, mostLines } = SIZES[emphasis];
  return (
    <Card
      role="group"
      aria-label={emphasis === 'own' ? 'Your cue' : 'Cue'}
      edge={card.type}
      tint={emphasis === 'own' && card.type}
      style={styles[emphasis]}
    >
      <Stack row wrap>
        <CueLabel card={card} variant={label} />
        {card.isFollowOn && <Chip title="Follows on" />}
      </Stack>
      {Boolean(card.text) && (
        <Text variant={text} tone={tone} numberOfLines={mostLines} style={styles.words}>
          {card.text}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  own: { paddingVertical: SPACE.md },
  usual: { paddingVertical: SPACE.sm, gap: 0 },
  other: { paddingVertical: 6, gap: 0 },
  words: { fontWeight: '400' },
});
