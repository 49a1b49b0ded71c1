import { pick } from '@wingcall/rules/collections.js';
import { offerCueNumber } from '@wingcall/rules/cues/cueNumbers.js';
import { titleFromCue } from '@wingcall/rules/cues/cueSheet.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { cards } from '@wingcall/rules/runsheets/resources.js';
import { useState } from 'react';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useDepartments, useEditor } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { Sheet } from '../kit/index.js';
import CardFields, { BLANK_CARD } from './CardFields.js';
import QuickEntryButtons from './QuickEntryButtons.js';

/**
 * Edits `card`, or adds cards to a beat one after another, starting with the type and department of
 * `like`. With `onOwnBeat`, each goes on a new beat after that one.
 */
export default function CardSheet({ beat, card, like = BLANK_CARD, onOwnBeat, onAdded, onClose }) {
  const { runsheetId } = beat;
  const editor = useEditor();
  const departments = useDepartments();
  const { steps, stepByBeatId } = useOutline(runsheetId);
  const { say } = useFeedback();
  const [latest, setLatest] = useState(beat);
  const index = stepByBeatId.get(latest.id)?.index ?? steps.length - 1;
  const noun = onOwnBeat ? 'cue' : 'card';

  // A card that was saved a moment ago is not in this render's steps yet.
  function offerNumber(kind, justAdded = []) {
    const known = [...steps.slice(0, index + 1), { cards: justAdded }, ...steps.slice(index + 1)];
    return offerCueNumber(known, index + 1, kind, departments);
  }

  const blankLike = (kind, justAdded) => ({
    ...BLANK_CARD,
    ...pick(kind, ['type', 'department']),
    cueNumber: offerNumber(kind, justAdded),
  });

  const createBeatFor = (values) =>
    editor.create(
      'beats',
      { runsheetId, title: titleFromCue(values, departments) },
      { afterId: latest.id }
    );

  const form = useDraftForm({
    name: `${noun}:${card?.id ?? beat.id}`,
    schema: cards.patchSchema,
    row: card,
    defaultValues: card ? pick(card, Object.keys(BLANK_CARD)) : blankLike(like),
    async onSubmit(values, opened, { isLast } = {}) {
      if (opened) return editor.update('cards', opened, values).then(onClose);
      const home = onOwnBeat ? await createBeatFor(values) : beat;
      const added = await editor.create('cards', { beatId: home.id, ...values });
      onAdded?.(added);
      if (isLast) return onClose();
      setLatest(home);
      say(`Added ${cueLabel(added, departments)}`);
      form.startAgain(blankLike(added, [added]), 'cueNumber');
    },
  });

  return (
    <Sheet
      title={card ? `Edit ${cueLabel(card, departments)}` : `New ${noun}`}
      subtitle={onOwnBeat ? `On a new beat after “${latest.title}”` : beat.title}
      onClose={onClose}
      footer={<QuickEntryButtons form={form} noun={noun} isNew={!card} />}
    >
      <CardFields form={form} offerNumber={card ? undefined : offerNumber} />
    </Sheet>
  );
}
