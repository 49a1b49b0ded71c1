import { fitAnchors } from '@wingcall/rules/scripts/fitAnchors.js';
import { memoByIdentity } from '../../utils/tableViews.js';
import { useTable } from '../useProduction.js';
import { useStores } from '../useStore.js';

/** For each page with unsent text, its confirmed text and each queued one. */
function earlierTextsIn({ replicas, outbox }) {
  const texts = new Map();
  for (const { kind, productionId, rowId, body } of outbox.getState().waiting) {
    if (kind !== 'pages' || body?.text === undefined) continue;
    const confirmed = replicas.getState().replicas[productionId]?.tables.pages.get(rowId);
    texts.set(rowId, [...(texts.get(rowId) ?? [confirmed?.text ?? '']), body.text]);
  }
  return texts;
}

const fittedTo = memoByIdentity((pages) =>
  memoByIdentity((anchors, stores) => fitAnchors(anchors, pages, earlierTextsIn(stores)))
);

/** A Map of anchors by id, each fitting its scene as this device shows it, unsent edits included. */
export const useAnchors = () => fittedTo(useTable('pages'))(useTable('anchors'), useStores());
