import { titleFromWords, quoted } from '@wingcall/rules/book/trigger.js';
import { offerCueNumber } from '@wingcall/rules/cues/cueNumbers.js';
import { cards } from '@wingcall/rules/runsheets/resources.js';
import { line } from '@wingcall/rules/schemas.js';
import { useMarginRunsheet } from '../../../hooks/book/useBookSettings.js';
import { useDraftForm } from '../../../hooks/useDraftForm.js';
import { useOutline } from '../../../hooks/useOutline.js';
import { useDepartments, useEditor } from '../../../hooks/useProduction.js';
import { Button, FormField, Sheet, Text } from '../../kit/index.js';
import CardFields, { BLANK_CARD } from '../../runsheets/CardFields.js';

const schema = cards.patchSchema.extend({ title: line() });

function describeLanding({ joins }, neighbour) {
  if (!neighbour) return 'It becomes the first beat of the runsheet.';
  return joins
    ? `It goes with “${neighbour.title}”, which is called on these words.`
    : `It becomes a new beat, after “${neighbour.title}”.`;
}

/** Makes a cue on the words at `place`: a card, its beat at `landing`, and the company's link. */
export default function NewCueSheet({ place, landing, onMade, onClose }) {
  const editor = useEditor();
  const departments = useDepartments();
  const [runsheetId] = useMarginRunsheet();
  const { steps } = useOutline(runsheetId);
  const neighbour = steps[landing.index]?.beat;
  const offerNumber = (card) => offerCueNumber(steps, landing.index, card, departments);

  async function addBeat(title) {
    const parentId = runsheetId ?? (await editor.create('runsheets', { title: 'Full show' })).id;
    return editor.create(
      'beats',
      { runsheetId: parentId, title: title || titleFromWords(place), ...landing.heading },
      { afterId: neighbour?.id ?? null }
    );
  }

  const form = useDraftForm({
    name: `cue:${place.pageId}:${place.startOffset}`,
    schema,
    defaultValues: { ...BLANK_CARD, cueNumber: offerNumber(BLANK_CARD), title: '' },
    async onSubmit({ title, ...values }) {
      const { id: beatId } = landing.joins ? neighbour : await addBeat(title);
      const card = await editor.create('cards', { beatId, ...values });
      const link = { ...place, kind: 'cue', visibility: 'company', beatId };
      // A link to a whole beat already shows any card that joins it.
      if (!landing.joins) await editor.create('anchors', link);
      else if (landing.joins.cardId) await editor.create('anchors', { ...link, cardId: card.id });
      onMade();
    },
  });

  return (
    <Sheet
      title="New cue"
      subtitle={quoted(place)}
      onClose={onClose}
      footer={<Button title="Add cue" isBusy={form.isBusy} onPress={form.submit} />}
    >
      <Text variant="small" tone="soft">
        {describeLanding(landing, neighbour)}
      </Text>
      <CardFields form={form} offerNumber={offerNumber} />
      {!landing.joins && (
        <FormField
          form={form}
          name="title"
          label="Beat title"
          placeholder={titleFromWords(place)}
        />
      )}
    </Sheet>
  );
}
