import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { fitAnchors } from '../../rules/scripts/fitAnchors.js';
import { placeOn, versionOf } from '../../rules/scripts/places.js';
import { HARBOUR, rangeOf } from '../support/scripts.js';

const tableOf = (...rows) => new Map(rows.map((row) => [row.id, row]));
const markOn = (shown, words) => ({
  id: words,
  ...placeOn(shown, ...Object.values(rangeOf(shown.text, words))),
});

describe('anchors under unsent edits', () => {
  const page = { id: 'page', ...HARBOUR, version: versionOf(HARBOUR.text) };

  it('are the same table when nothing is waiting', () => {
    const anchors = tableOf(markOn(page, 'debts'));
    assert.equal(fitAnchors(anchors, tableOf(page), new Map()), anchors);
  });

  it('follow each queued text, and come loose where their words were cut', () => {
    const first = { ...page, text: `A foghorn sounds.\n\n${page.text}` };
    const second = { ...page, text: `Night.\n\n${first.text.replace(/WREN\. Then.*/, '')}` };
    const anchors = tableOf(markOn(page, 'debts'), markOn(first, 'foghorn'), markOn(page, 'swim'));
    const texts = new Map([[page.id, [page.text, first.text, second.text]]]);
    assert.deepEqual(
      fitAnchors(anchors, tableOf(second), texts),
      tableOf(markOn(second, 'debts'), markOn(second, 'foghorn'), {
        ...markOn(page, 'swim'),
        detached: true,
      })
    );
  });

  it('are loose once their scene is deleted', () => {
    const fitted = fitAnchors(tableOf(markOn(page, 'debts')), tableOf(), new Map());
    assert.equal(fitted.get('debts').detached, true);
  });
});
