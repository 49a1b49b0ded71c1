import { fold } from '@wingcall/rules/runsheets/search.js';
import { z } from 'zod';
import { useExit } from '../../hooks/productions/useExit.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useProduction } from '../../hooks/useProduction.js';
import OnlineButton from '../shell/OnlineButton.js';
import { FormField, Sheet, Text } from '../kit/index.js';

const schema = z.object({
  word: z.string().refine((typed) => fold(typed.trim()) === 'delete', 'Type DELETE to go ahead.'),
});

/** Deleting cannot be undone, so it takes more than a tap. */
export default function DeleteProductionSheet({ onClose }) {
  const { name } = useProduction();
  const exit = useExit();
  const form = useDraftForm({ schema, defaultValues: { word: '' }, onSubmit: () => exit() });

  return (
    <Sheet
      title={`Delete “${name}”?`}
      onClose={onClose}
      footer={
        <OnlineButton
          kind="danger"
          title="Delete for everyone"
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      }
    >
      <Text tone="soft">
        Its runsheets, Book, music, calls, reports, notes, files and chat go for everyone, for good.
        To keep them, archive it instead.
      </Text>
      <FormField
        form={form}
        name="word"
        label="Type DELETE"
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
