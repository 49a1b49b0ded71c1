import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileUp from 'lucide-react-native/icons/file-up';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../../constants/tokens.js';
import { useAction } from '../../../hooks/useAction.js';
import { useIsOffline, useServices } from '../../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../../utils/wording.js';
import { Banner, Button, Field, HeroCard, IconDisc, Scroll, Stack, Text } from '../../kit/index.js';
import LastDraft from './LastDraft.js';

/** Asks for a script, as a file or pasted. `onRead(picked, name)` rejects if it cannot be read. */
export default function SourceStep({ hasBook, pasted, onPaste, onRead }) {
  const { pickers, transfers } = useServices();
  const isOffline = useIsOffline();
  const [problem, setProblem] = useState(null);

  const [read] = useAction(async (picked, name) => {
    setProblem(null);
    try {
      await onRead(picked, name);
    } catch (error) {
      if (error.isTemporary !== false) throw error;
      setProblem({ title: `${name} was not read`, message: error.message });
    }
  });

  const [handleChoose] = useAction(async () => {
    // Fountain has no media type, so a filter would hide it.
    const [picked] = await pickers.documents();
    if (picked) await read(picked, picked.name);
  });

  const [handlePasted] = useAction(async () =>
    read(await transfers.fromText('script.txt', pasted), 'Pasted text')
  );

  const footer = pasted.trim() !== '' && (
    <Button
      title={isOffline ? NEEDS_CONNECTION : 'Find the scenes'}
      disabled={isOffline}
      onPress={handlePasted}
    />
  );

  return (
    <Scroll footer={footer}>
      {isOffline && (
        <Banner
          icon={CloudOff}
          title={NEEDS_CONNECTION}
          message="The server reads the script. What you paste is kept until then."
        />
      )}
      {problem && <Banner icon={CircleAlert} tone="danger" {...problem} />}
      <HeroCard style={styles.hero}>
        <Stack row gap="gap">
          <IconDisc icon={ScrollText} size={56} />
          <Stack grow gap="none">
            <Text variant="heading">
              {hasBook ? 'Bring in the rewrite' : 'Bring in the script'}
            </Text>
            <Text variant="small" tone="soft">
              Word, PDF, Fountain or plain text
            </Text>
          </Stack>
        </Stack>
        <Text tone="soft">
          {hasBook
            ? 'Everyone’s cues and notes move to the new text. You see what will happen before anything changes.'
            : 'Acts and scenes are found for you. You check them before anything is saved.'}
        </Text>
        <Button icon={FileUp} title="Choose a file" disabled={isOffline} onPress={handleChoose} />
      </HeroCard>
      <Field
        multiline
        label="Or paste the script"
        placeholder={'ACT 1\nScene 1\n…'}
        autoCorrect={false}
        value={pasted}
        onChange={onPaste}
        inputStyle={styles.paste}
      />
      {hasBook && <LastDraft />}
    </Scroll>
  );
}

const styles = StyleSheet.create({
  hero: { gap: SPACE.gap, paddingVertical: SPACE.md },
  paste: { height: 150 },
});
