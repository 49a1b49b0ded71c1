import { titleFromWords, quoted } from '@wingcall/rules/book/trigger.js';
import { offerCueNumber } from '@wingcall/rules/cues/cueNumbers.js';
import { cards } from '@wingcall/rules/runsheets/resources.js';
import { line } from '@wingcall/rules/schemas.js';
import ListOrdered from 'lucide-react-native/icons/list-ordered';
import { useState } from 'react';
import { useMarginRunsheet } from '../../../hooks/book/useBookSettings.js';
import { useDraftForm } from '../../../hooks/useDraftForm.js';
import { useOutline } from '../../../hooks/useOutline.js';
import { useDepartments, useEditor } from '../../../hooks/useProduction.js';
import { Button, FormField, Row, Sheet, Text } from '../../kit/index.js';
import BeatPicker from '../../runsheets/BeatPicker.js';
import CardFields, { BLANK_CARD } from '../../runsheets/CardFields.js';

const schema = cards.patchSchema.extend({ title: line() });

/** Makes a cue on the words at `place`: a card, its beat at `landing` or elsewhere, and the company's link. */
export default function NewCueSheet({ place, landing: offered, onMade, onClose }) {
  const editor = useEditor();
  const departments = useDepartments();
  const [runsheetId] = useMarginRunsheet();
  const { steps, stepByBeatId } = useOutline(runsheetId);
  const [chosen, setChosen] = useState(null);
  const [isChoosing, setIsChoosing] = useState(false);
  const landing = chosen ? { index: stepByBeatId.get(chosen.id)?.index ?? -1 } : offered;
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

  function handleChoose(beat, { index }) {
    const card = form.getValues();
    if (card.cueNumber === offerNumber(card))
      form.setValue('cueNumber', offerCueNumber(steps, index, card, departments));
    setChosen(beat);
    setIsChoosing(false);
  }

  if (isChoosing) {
    return (
      <BeatPicker
        title="After which beat?"
        runsheetId={runsheetId}
        nearBeatId={neighbour?.id}
        onPick={handleChoose}
        onClose={() => setIsChoosing(false)}
      >
        <Button
          compact
          kind="secondary"
          title="At the top"
          onPress={() => handleChoose({}, { index: -1 })}
        />
      </BeatPicker>
    );
  }

  return (
    <Sheet
      title="New cue"
      subtitle={quoted(place)}
      onClose={onClose}
      footer={<Button title="Add cue" isBusy={form.isBusy} onPress={form.submit} />}
    >
      {landing.joins ? (
        <Text variant="small" tone="soft">
          It goes with “{neighbour.title}”, which is called on these words.
        </Text>
      ) : (
        <Row
          icon={ListOrdered}
          title={
            neighbour
              ? `After beat ${landing.index + 1}, “${neighbour.title}”`
              : 'At the top of the runsheet'
          }
          subtitle="It becomes a new beat"
          onPress={steps.length > 0 ? () => setIsChoosing(true) : undefined}
        />
      )}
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
