import { CARD_TYPES } from '@wingcall/rules/runsheets/cardTypes.js';
import { formatDuration } from '@wingcall/rules/time.js';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { Card, Icon, Stack, Text } from '../../kit/index.js';
import CueLabel from '../../runsheets/CueLabel.js';

const WORDING = {
  text: (text) => text || 'No text',
  type: (type) => `Type: ${CARD_TYPES[type].name}`,
  isFollowOn: (isFollowOn) => (isFollowOn ? 'Follow-on' : 'Called'),
  isCut: (isCut) => (isCut ? 'Cut' : 'In the show'),
  title: (title) => `Beat: ${title}`,
  trigger: (trigger) => (trigger ? `Trigger: ${trigger}` : 'No trigger'),
  durationSec: (seconds) => (seconds === null ? 'No duration' : `Lasts ${formatDuration(seconds)}`),
};

function Version({ name, tone, values, fields }) {
  return (
    <Stack row style={styles.version}>
      <Text variant="small" bold tone={tone} style={styles.name}>
        {name}
      </Text>
      <Text grow variant="small" tone={tone}>
        {fields.map((field) => WORDING[field](values[field])).join('\n')}
      </Text>
    </Stack>
  );
}

/** One difference between a file and the runsheet, as a tick box. */
export default function DifferenceRow({ entry, isChosen, onChange }) {
  const card = entry.cue ?? entry.card;
  const changes = { ...entry.patch, ...entry.beatPatch };
  const fields = Object.keys(changes);

  return (
    <Card
      role="checkbox"
      aria-checked={isChosen}
      edge={card?.type}
      onPress={() => onChange(!isChosen)}
      style={styles.row}
    >
      <Stack grow gap="none">
        {card ? (
          <CueLabel card={card} variant="body" />
        ) : (
          <Text bold>{entry.group.beat.title}</Text>
        )}
        {fields.length > 0 ? (
          <>
            <Version name="Was" tone="muted" values={{ ...entry.beat, ...card }} fields={fields} />
            <Version name="File" tone="text" values={changes} fields={fields} />
          </>
        ) : (
          <Text variant="small" tone="soft" numberOfLines={3}>
            {card ? WORDING.text(card.text) : 'A beat with no cues'}
          </Text>
        )}
      </Stack>
      <Icon icon={isChosen ? SquareCheck : Square} tone={isChosen ? 'live' : 'muted'} size={24} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.gap },
  version: { alignItems: 'flex-start' },
  name: { minWidth: SPACE.xl },
});
