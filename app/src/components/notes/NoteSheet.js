import { pick } from '@wingcall/rules/collections.js';
import { findDepartment, withoutRemovedDepartments } from '@wingcall/rules/departments.js';
import { excerpt } from '@wingcall/rules/excerpt.js';
import { CHOOSE_SOMEONE, notes, QUOTE_CHARS } from '@wingcall/rules/notes/resources.js';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { z } from 'zod';
import { useSaySent } from '../../hooks/company/useUnsent.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useDraftKey } from '../../hooks/useKept.js';
import { useDepartments, useEditor, useTable } from '../../hooks/useProduction.js';
import { useActions } from '../../hooks/useStore.js';
import { Button, FormField, Labelled, Sheet } from '../kit/index.js';
import RecipientPicker from '../members/RecipientPicker.js';
import NoteTieField, { NO_TIE } from './NoteTieField.js';

const schemaFor = (departments) =>
  z.object({
    text: notes.fields.text,
    to: z
      .any()
      .transform((to) => withoutRemovedDepartments(to, departments))
      .refine((to) => to.userIds.length + to.departments.length > 0, CHOOSE_SOMEONE),
    tie: z.any(),
  });

/** Writes a note, tied to a beat, a cue or a line of the Book if one is given. Or edits `note`. */
export default function NoteSheet({ note, beatId, cardId, pageId, quote, onSent, onClose }) {
  const editor = useEditor();
  const cards = useTable('cards');
  const departments = useDepartments();
  const saySent = useSaySent();
  const card = cards.get(cardId);
  const line = excerpt(quote ?? '', QUOTE_CHARS);
  // Beats share a draft, so that a note put aside to call a cue is still there a beat later.
  const [subject] = useState(
    note?.id ?? cardId ?? (pageId && pageId + line) ?? (beatId ? 'beat' : 'new')
  );
  const name = `note:${subject}`;
  const draftKey = useDraftKey(name);
  const drafts = useActions('drafts');

  // A cue outlives its department, and a note to one that has gone would be refused.
  const departmentsOf = (cue) =>
    findDepartment(departments, cue?.department) ? [cue.department] : [];
  const start = note ?? {
    text: '',
    toUserIds: [],
    toDepartments: departmentsOf(card),
    beatId: beatId ?? card?.beatId ?? null,
    cardId: cardId ?? null,
    pageId: pageId ?? null,
    quote: line,
  };
  const form = useDraftForm({
    name,
    schema: schemaFor(departments),
    row: note,
    defaultValues: {
      text: start.text,
      to: { userIds: start.toUserIds, departments: start.toDepartments },
      tie: pick(start, Object.keys(NO_TIE)),
    },
    async onSubmit({ text, to, tie }, opened) {
      const values = { text, toUserIds: to.userIds, toDepartments: to.departments, ...tie };
      if (opened) return editor.update('notes', opened, values).then(onClose);
      const sent = await editor.create('notes', values);
      saySent('Note sent');
      onClose();
      onSent?.(sent);
    },
  });

  /** A draft with no words would only tie the next note to this one's beat. */
  function handleClose() {
    if (!form.getValues('text').trim()) drafts.forget(draftKey);
    onClose();
  }

  /** A cue's note goes to its department, unless the writer has chosen otherwise. */
  function handleTie(tie) {
    const { to, tie: former } = form.getValues();
    const isUnchosen =
      to.userIds.length === 0 &&
      to.departments.every((key) => key === cards.get(former.cardId)?.department);
    form.setValue('tie', tie);
    if (!isUnchosen || !cards.has(tie.cardId)) return;
    const addressed = { userIds: [], departments: departmentsOf(cards.get(tie.cardId)) };
    form.setValue('to', addressed, { shouldValidate: true });
  }

  return (
    <Sheet
      title={note ? 'Edit note' : 'New note'}
      onClose={handleClose}
      footer={
        <Labelled error={form.formState.errors.to?.message}>
          <Button
            icon={Send}
            title={note ? 'Save note' : 'Send note'}
            isBusy={form.isBusy}
            onPress={form.submit}
          />
        </Labelled>
      }
    >
      <FormField
        form={form}
        name="text"
        label="Note"
        hint={note && 'New wording asks everyone to acknowledge it again.'}
        multiline
        autoFocus
      />
      <FormField form={form} name="tie" as={NoteTieField} onChange={handleTie} />
      {/* Its error is by the button, since the keyboard hides this end of the form. */}
      <FormField form={form} name="to" as={RecipientPicker} label="To" error={undefined} />
    </Sheet>
  );
}
