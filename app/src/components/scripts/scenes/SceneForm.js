import { pages } from '@wingcall/rules/book/resources.js';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { BAR_TEXT_SCALE, SPACE, TYPE } from '../../../constants/tokens.js';
import { LargestScaleContext } from '../../../contexts/LargestScaleContext.js';
import { useSceneDraft } from '../../../hooks/scripts/useSceneDraft.js';
import { useDraftForm } from '../../../hooks/useDraftForm.js';
import { useIsCramped, useLayout } from '../../../hooks/useLayout.js';
import { useRow } from '../../../hooks/useProduction.js';
import { Banner, Button, FormField, IconButton, Stack } from '../../kit/index.js';

/** A scene's title and text. The text fills the room that is left, open at the offset `openAt`. */
export default function SceneForm({ pageId, openAt = 0, onSave, onDiscard, onBrowse }) {
  const page = useRow('pages', pageId);
  const { isShort } = useLayout();
  const isCramped = useIsCramped();
  const { name, draft } = useSceneDraft(pageId);
  const [opened] = useState(draft?.row ?? page);
  const form = useDraftForm({
    name,
    schema: pages.createSchema,
    row: page,
    defaultValues: { scene: page?.scene ?? '', text: page?.text ?? '' },
    onSubmit: onSave,
  });

  const { setFocus } = form;
  const start = Math.min(openAt, form.getValues('text').length);
  const [caret, setCaret] = useState(start > 0 ? { start, end: start } : undefined);

  // A field scrolls to its caret only as it gains the focus.
  useEffect(() => {
    if (caret) setFocus('text');
  }, [caret, setFocus]);

  const isOutdated = page && page.text !== opened.text && !form.isBusy;
  const versions = { icon: RotateCcw, label: 'Earlier versions', onPress: onBrowse };
  return (
    <Stack grow gap={isShort ? 'sm' : 'gap'} style={styles.form}>
      <LargestScaleContext value={isShort ? 1 : BAR_TEXT_SCALE}>
        {isOutdated && (
          <Banner
            message="Someone changed this scene. Saving replaces their text."
            action={!(isShort && isCramped) && { label: 'See theirs', run: onDiscard }}
            style={isShort && styles.slim}
          />
        )}
        {opened && !page && (
          <Banner
            icon={TriangleAlert}
            message="This scene was deleted. Saving adds it to the Book again."
            style={isShort && styles.slim}
          />
        )}
      </LargestScaleContext>
      <FormField
        form={form}
        name="scene"
        label="Scene title"
        hideLabel={isShort}
        placeholder="Act 1, Scene 1"
        autoFocus={!opened}
        onSubmit={() => form.setFocus('text')}
      />
      <FormField
        multiline
        form={form}
        name="text"
        label="Text"
        hideLabel={isShort}
        hint={!isShort && !isCramped && page && 'Cues and notes stay on their words when you save.'}
        placeholder={'(Directions go in brackets.)\n\nNAME\nA speech goes under its speaker.'}
        autoCorrect={false}
        selection={caret}
        onFocus={() => setCaret(undefined)}
        style={styles.fill}
        inputStyle={styles.text}
      />
      <Stack row>
        {page && isCramped && <IconButton {...versions} />}
        {page && !isCramped && <Button kind="secondary" title="Versions" {...versions} />}
        {draft && <IconButton icon={X} label="Discard changes" onPress={onDiscard} />}
        <Button
          title="Save"
          largestScale={BAR_TEXT_SCALE}
          isBusy={form.isBusy}
          onPress={form.submit}
          style={styles.fill}
        />
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  form: { paddingHorizontal: SPACE.md, paddingVertical: SPACE.gap },
  slim: { paddingVertical: 0 },
  fill: { flex: 1 },
  text: { ...TYPE.script, flex: 1, minHeight: 0 },
});
