import { useState } from 'react';
import { useSceneDraft } from '../../../hooks/scripts/useSceneDraft.js';
import { useAction } from '../../../hooks/useAction.js';
import { useEditor, useRow } from '../../../hooks/useProduction.js';
import { useFeedback } from '../../../hooks/useStore.js';
import SceneForm from './SceneForm.js';
import VersionsSheet from './VersionsSheet.js';

const DISCARD = {
  title: 'Discard what you typed?',
  message: 'Your changes to this scene have not been saved.',
  confirmLabel: 'Discard',
  isDestructive: true,
};

/** A scene's form and its earlier versions. The form starts afresh after a save, restore or discard. */
export default function SceneEditor({ pageId, afterId, openAt, onSaved }) {
  const editor = useEditor();
  const page = useRow('pages', pageId);
  const { confirm, say } = useFeedback();
  const { draft, discard } = useSceneDraft(pageId);
  const [round, setRound] = useState(0);
  const [isBrowsing, setIsBrowsing] = useState(false);

  function startAfresh() {
    discard();
    setRound(round + 1);
  }

  async function handleSave(values, opened) {
    if (page) await editor.update('pages', opened, values);
    else await editor.create('pages', values, { afterId });
    say('Scene saved.');
    onSaved?.();
    if (page) startAfresh();
  }

  async function handleDiscard() {
    if (!draft || (await confirm(DISCARD))) startAfresh();
  }

  const [handleRestore] = useAction(async (text) => {
    if (draft && !(await confirm(DISCARD))) return;
    await editor.update('pages', page, { text });
    setIsBrowsing(false);
    say('The earlier version is back.');
    startAfresh();
  });

  return (
    <>
      <SceneForm
        key={round}
        pageId={pageId}
        openAt={round === 0 ? openAt : 0}
        onSave={handleSave}
        onDiscard={handleDiscard}
        onBrowse={() => setIsBrowsing(true)}
      />
      {isBrowsing && page && (
        <VersionsSheet page={page} onRestore={handleRestore} onClose={() => setIsBrowsing(false)} />
      )}
    </>
  );
}
