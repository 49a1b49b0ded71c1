import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { StyleSheet } from 'react-native';
import { TYPE } from '../../constants/tokens.js';
import { useRow } from '../../hooks/useProduction.js';
import { Icon, Stack, Text } from '../kit/index.js';
import CueChip from '../runsheets/CueChip.js';

/** What a note is about: its cue and beat as they are now, and its line of the Book. */
export default function NoteTie({ note, quoteLines = 2 }) {
  const card = useRow('cards', note.cardId);
  const beat = useRow('beats', card?.beatId ?? note.beatId);
  return (
    <>
      {beat && (
        <Stack row>
          {card ? <CueChip card={card} /> : <Icon icon={ListOrdered} tone="muted" size={16} />}
          <Text variant="small" tone="muted" grow numberOfLines={2}>
            {beat.title}
          </Text>
        </Stack>
      )}
      {Boolean(note.quote) && (
        <Text tone="soft" numberOfLines={quoteLines} style={styles.quote}>
          “{note.quote}”
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  quote: { fontFamily: TYPE.script.fontFamily, fontStyle: 'italic' },
});
