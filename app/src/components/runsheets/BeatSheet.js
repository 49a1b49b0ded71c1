import { pick } from '@wingcall/rules/collections.js';
import { beats } from '@wingcall/rules/runsheets/resources.js';
import { formatDuration, parseDuration } from '@wingcall/rules/time.js';
import { useRef } from 'react';
import { z } from 'zod';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useEditor } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { Abreast, FormField, Sheet, Toggle } from '../kit/index.js';
import QuickEntryButtons from './QuickEntryButtons.js';

const BLANK = { title: '', trigger: '', durationSec: '', act: '', scene: '', isInterval: false };

const typedDuration = z
  .string()
  .transform(parseDuration)
  .refine((seconds) => !Number.isNaN(seconds), 'Write it like 1:30, or in seconds.')
  .pipe(beats.fields.durationSec);

const schema = beats.patchSchema.extend({ durationSec: typedDuration });

const valuesOf = (beat) => ({
  ...pick(beat, Object.keys(BLANK)),
  durationSec: beat.durationSec === null ? '' : formatDuration(beat.durationSec),
});

/** Edits `beat`, or adds beats one after another, last or after `afterId`. */
export default function BeatSheet({ runsheetId, beat, afterId, onAdded, onClose }) {
  const editor = useEditor();
  const { say } = useFeedback();
  const previousId = useRef(afterId);

  const form = useDraftForm({
    name: `beat:${beat?.id ?? runsheetId}`,
    schema,
    row: beat,
    defaultValues: beat ? valuesOf(beat) : BLANK,
    async onSubmit(values, opened, { isLast } = {}) {
      if (opened) return editor.update('beats', opened, values).then(onClose);
      const added = await editor.create(
        'beats',
        { runsheetId, ...values },
        { afterId: previousId.current }
      );
      onAdded?.(added);
      if (isLast) return onClose();
      previousId.current = added.id;
      say(`Added “${added.title}”`);
      form.startAgain(BLANK, 'title');
    },
  });

  return (
    <Sheet
      title={beat ? 'Edit beat' : 'New beat'}
      onClose={onClose}
      footer={<QuickEntryButtons form={form} noun="beat" isNew={!beat} />}
    >
      <FormField autoFocus form={form} name="title" label="Title" placeholder="The lamp fails" />
      <FormField
        form={form}
        name="trigger"
        label="Trigger"
        placeholder="Bar 32, or as the door shuts"
      />
      <Abreast>
        <FormField
          form={form}
          name="durationSec"
          label="Duration"
          placeholder="1:30"
          autoCapitalize="none"
        />
        <FormField form={form} name="act" label="Starts act" placeholder="Act 1" />
        <FormField form={form} name="scene" label="Starts scene" placeholder="Scene 3" />
      </Abreast>
      <FormField
        form={form}
        name="isInterval"
        as={Toggle}
        label="Interval"
        hint="Its duration counts down on every screen."
      />
    </Sheet>
  );
}
