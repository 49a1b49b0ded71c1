import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { BOOK_ROUTES } from '../../../constants/routes/book.js';
import { useNavigator } from '../../../hooks/useNavigator.js';
import { useProductionApi, useTable } from '../../../hooks/useProduction.js';
import { useRequest } from '../../../hooks/useRequest.js';
import { useFeedback, useIsOffline } from '../../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../../utils/wording.js';
import { Button, Row } from '../../kit/index.js';
import Credit from '../Credit.js';
import RevisionSheet from './RevisionSheet.js';

function cautionFor({ isFirst, isEditedSince }) {
  if (isFirst) return 'This was the first import, so the Book will be empty again.';
  return isEditedSince ? 'Scenes were edited after this draft. Those edits are undone too.' : '';
}

/** Offers to undo the latest draft, if there is one. */
export default function LastDraft() {
  const api = useProductionApi();
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const { say } = useFeedback();
  const { data: book, failure, reload } = useRequest(() => api.get('/book'), useTable('pages'));
  const draft = book?.lastDraft;
  const [undoing, setUndoing] = useState(null);

  function handleUndone() {
    setUndoing(null);
    say('The draft was undone.');
    navigator.open(BOOK_ROUTES.tab);
  }

  return (
    <>
      {draft && (
        <Row
          icon={Undo2}
          tone="accent"
          title="Undo the last draft"
          subtitle={isOffline && NEEDS_CONNECTION}
          disabled={isOffline}
          onPress={() => setUndoing(draft)}
        >
          <Credit of={draft} />
        </Row>
      )}
      {failure && !book && !isOffline && (
        <Button compact kind="quiet" title="The last draft did not load. Retry" onPress={reload} />
      )}
      {undoing && (
        <RevisionSheet
          isUndo
          caution={cautionFor(undoing)}
          send={(body, options) => api.post('/book/undo', body, options)}
          onDone={handleUndone}
          onClose={() => setUndoing(null)}
        />
      )}
    </>
  );
}
