import { pick } from '@wingcall/rules/collections.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { cards } from '@wingcall/rules/runsheets/resources.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useDepartments, useEditor } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { Sheet } from '../kit/index.js';
import CardFields, { BLANK_CARD } from './CardFields.js';
import QuickEntryButtons from './QuickEntryButtons.js';

/** Edits `card`, or adds cards to a beat one after another. */
export default function CardSheet({ beat, card, onClose }) {
  const editor = useEditor();
  const departments = useDepartments();
  const { say } = useFeedback();

  const form = useDraftForm({
    name: `card:${card?.id ?? beat.id}`,
    schema: cards.patchSchema,
    row: card,
    defaultValues: card ? pick(card, Object.keys(BLANK_CARD)) : BLANK_CARD,
    async onSubmit(values, opened, { isLast } = {}) {
      if (opened) return editor.update('cards', opened, values).then(onClose);
      const added = await editor.create('cards', { beatId: beat.id, ...values });
      if (isLast) return onClose();
      say(`Added ${cueLabel(added, departments)}`);
      form.startAgain({ ...BLANK_CARD, ...pick(values, ['type', 'department']) }, 'cueNumber');
    },
  });

  return (
    <Sheet
      title={card ? `Edit ${cueLabel(card, departments)}` : 'New card'}
      subtitle={beat.title}
      onClose={onClose}
      footer={<QuickEntryButtons form={form} noun="card" isNew={!card} />}
    >
      <CardFields form={form} />
    </Sheet>
  );
}
