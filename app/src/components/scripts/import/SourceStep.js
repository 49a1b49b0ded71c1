import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useAction } from '../../../hooks/useAction.js';
import { useIsOffline, useServices } from '../../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../../utils/wording.js';
import ChooseFileCard from '../../imports/ChooseFileCard.js';
import { Banner, Field, Page } from '../../kit/index.js';
import OnlineButton from '../../shell/OnlineButton.js';
import LastDraft from './LastDraft.js';

/** Asks for a script, as a file or pasted. `onRead(picked, name)` rejects if it cannot be read. */
export default function SourceStep({ hasBook, pasted, onPaste, onRead }) {
  const { transfers } = useServices();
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

  const [handlePasted] = useAction(async () =>
    read(await transfers.fromText('script.txt', pasted), 'Pasted text')
  );

  const footer = pasted.trim() !== '' && (
    <OnlineButton title="Find the scenes" onPress={handlePasted} />
  );

  return (
    <Page footer={footer}>
      {isOffline && (
        <Banner
          icon={CloudOff}
          title={NEEDS_CONNECTION}
          message="The server reads the script. What you paste is kept until then."
        />
      )}
      {problem && <Banner icon={CircleAlert} tone="danger" {...problem} />}
      <ChooseFileCard
        icon={ScrollText}
        title={hasBook ? 'Bring in the rewrite' : 'Bring in the script'}
        formats="Word, PDF, Fountain or plain text"
        assurance={
          hasBook
            ? 'Everyone’s cues and notes move to the new text. You see what will happen before anything changes.'
            : 'Acts and scenes are found for you. You check them before anything is saved.'
        }
        onPicked={(picked) => read(picked, picked.name)}
      />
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
    </Page>
  );
}

const styles = StyleSheet.create({ paste: { height: 150 } });
