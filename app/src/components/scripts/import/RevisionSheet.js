import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useAction } from '../../../hooks/useAction.js';
import { useRequest } from '../../../hooks/useRequest.js';
import { useActions } from '../../../hooks/useStore.js';
import { Banner, Loaded, Sheet } from '../../kit/index.js';
import OnlineButton from '../../shell/OnlineButton.js';
import RevisionOutcome from './RevisionOutcome.js';

/** A whole script over a venue's Wi-Fi takes longer than most requests may. */
export const WHOLE_BOOK = { timeoutMs: 180_000 };

/**
 * Shows what replacing the Book will do, and does it once confirmed. `send(body, options)` makes the
 * request, first as a dry run.
 */
export default function RevisionSheet({ isUndo, caution, send, onDone, onClose }) {
  const { flush } = useActions('outbox');
  const request = useRequest(() => flush().then(() => send({ dryRun: true }, WHOLE_BOOK)));
  const [outdated, setOutdated] = useState(null);
  const [title, confirmLabel] = isUndo
    ? ['Undo the last draft?', 'Undo the draft']
    : ['Use this draft?', 'Use this draft'];

  const [handleConfirm, isBusy] = useAction(async () => {
    try {
      onDone(await send({ baseVersion: request.data.version }, WHOLE_BOOK));
    } catch (error) {
      if (error.code !== 'book_changed') throw error;
      setOutdated(request.data);
      request.reload();
    }
  });

  const outcome = request.data === outdated ? undefined : request.data;
  const footer = (
    <OnlineButton
      title={confirmLabel}
      disabled={!outcome}
      isBusy={isBusy}
      onPress={handleConfirm}
    />
  );

  return (
    <Sheet title={title} subtitle="Nothing has changed yet." footer={footer} onClose={onClose}>
      {outdated && (
        <Banner
          icon={TriangleAlert}
          title="Someone changed the Book meanwhile"
          message="It has been compared again. Going on replaces their change."
        />
      )}
      {Boolean(caution) && <Banner icon={TriangleAlert} message={caution} />}
      <Loaded request={{ ...request, data: outcome }}>
        {(data) => <RevisionOutcome outcome={data} isUndo={isUndo} />}
      </Loaded>
    </Sheet>
  );
}
