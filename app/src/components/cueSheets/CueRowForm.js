import { pick } from '@wingcall/rules/collections.js';
import { cards } from '@wingcall/rules/runsheets/resources.js';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useDraft } from '../../hooks/useKept.js';
import { useEditor } from '../../hooks/useProduction.js';
import { Button, Card, FormField, IconButton } from '../kit/index.js';
import CueLabel from '../runsheets/CueLabel.js';

/** A row of the table while its number and text are being edited. */
export default function CueRowForm({ card, onClose }) {
  const editor = useEditor();
  const name = `cueRow:${card.id}`;
  const [, setDraft] = useDraft(name);
  const form = useDraftForm({
    name,
    schema: cards.patchSchema,
    row: card,
    defaultValues: pick(card, ['cueNumber', 'text']),
    onSubmit: (values, opened) => editor.update('cards', opened, values).then(onClose),
  });

  function handleDiscard() {
    setDraft(undefined);
    onClose();
  }

  const cell = {
    form,
    hideLabel: true,
    onKeyPress: ({ nativeEvent }) => nativeEvent.key === 'Escape' && handleDiscard(),
  };
  return (
    <Card tint="accent" style={styles.row}>
      <CueLabel card={{ ...card, cueNumber: '' }} variant="body" style={styles.label} />
      <FormField
        {...cell}
        name="cueNumber"
        label="Cue number"
        autoCapitalize="characters"
        autoCorrect={false}
        style={styles.number}
      />
      <FormField
        {...cell}
        autoFocus
        name="text"
        label="What happens"
        multiline={card.text.includes('\n')}
        style={styles.text}
      />
      <Button compact title="Save" onPress={form.submit} style={styles.button} />
      <IconButton icon={X} label="Discard changes" onPress={handleDiscard} style={styles.button} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  label: { marginTop: SPACE.gap },
  number: { width: 110 },
  text: { flex: 1 },
  button: { marginTop: 2 },
});
