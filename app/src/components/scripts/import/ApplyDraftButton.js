import { pick } from '@wingcall/rules/collections.js';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction.js';
import { useProductionApi } from '../../../hooks/useProduction.js';
import { useFeedback } from '../../../hooks/useStore.js';
import { revisionSummary } from '../../../utils/scripts/wording.js';
import { countOf } from '../../../utils/wording.js';
import OnlineButton from '../../shell/OnlineButton.js';
import RevisionSheet, { WHOLE_BOOK } from './RevisionSheet.js';

/** Puts a preview's scenes into the Book. Replacing a Book shows first what will happen. */
export default function ApplyDraftButton({ scenes, hasBook, onApplied }) {
  const api = useProductionApi();
  const { say } = useFeedback();
  const [isReviewing, setIsReviewing] = useState(false);

  const kept = scenes
    .filter(({ isDropped }) => !isDropped)
    .map((one) => pick(one, ['scene', 'text']));
  const send = (body, options) => api.put('/book', { ...body, scenes: kept }, options);

  const [undo] = useAction(async (baseVersion) => {
    await api.post('/book/undo', { baseVersion }, WHOLE_BOOK);
    say('The draft was undone.');
  });

  function handleRevised(outcome) {
    const action = { label: 'Undo', run: () => undo(outcome.version) };
    say(`New draft in: ${revisionSummary(outcome)}.`, { action });
    onApplied();
  }

  const [handlePress, isBusy] = useAction(async () => {
    // Someone else may have filled the Book since this device last heard.
    const { sceneCount, version } = await api.get('/book');
    if (sceneCount > 0) return setIsReviewing(true);
    await send({ baseVersion: version }, WHOLE_BOOK);
    say(`${countOf(kept.length, 'scene')} imported.`);
    return onApplied();
  });

  const title = hasBook ? 'See what will change' : `Import ${countOf(kept.length, 'scene')}`;
  return (
    <>
      <OnlineButton
        title={title}
        disabled={kept.length === 0}
        isBusy={isBusy}
        onPress={handlePress}
      />
      {isReviewing && (
        <RevisionSheet send={send} onDone={handleRevised} onClose={() => setIsReviewing(false)} />
      )}
    </>
  );
}
