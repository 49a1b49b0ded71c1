import { Button, Stack } from '../kit/index.js';

/** Save, or for new rows a choice: Enter and "Add another" keep the form open for the next. */
export default function QuickEntryButtons({ form, noun, isNew }) {
  if (!isNew) return <Button title="Save" onPress={form.submit} />;
  return (
    <Stack row>
      <Button grow kind="secondary" title="Add another" onPress={form.submit} />
      <Button grow title={`Add ${noun}`} onPress={() => form.submit({ isLast: true })} />
    </Stack>
  );
}
