import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { filterMarks, marksByBlock, markTitle, NO_FILTER, toMark } from '../../rules/book/marks.js';
import { landingFor, placeToFollow, shareOfBook } from '../../rules/book/scriptOrder.js';
import { MOST_RESULTS, searchBook } from '../../rules/book/search.js';
import { afterTap, rangeBetween, toWholeWords, wordAt } from '../../rules/book/selection.js';
import { setScene } from '../../rules/book/setScene.js';
import { markedLine, triggerOf } from '../../rules/book/trigger.js';
import { placeOfWords } from '../support/markedScenes.js';

const text =
  'IDA\nThe café is shut. If you won’t knock, then I shall have to\nclimb in myself.\n\nBEN\nMind the cat.';
const page = { id: 'one', order: 0, scene: 'Act 1, Scene 2', text };
const wordsOf = ({ startOffset, endOffset }) => text.slice(startOffset, endOffset);
const light = {
  id: 'light',
  beatId: 'beat',
  type: 'light',
  cueNumber: '47',
  department: 'lighting',
};
const sound = { id: 'sound', beatId: 'beat', type: 'sound', cueNumber: '9', department: 'sound' };

describe('selecting', () => {
  const tap = (selection, words) => afterTap(selection, wordAt(text, text.indexOf(words) + 1));

  it('takes a word, reaches to a second in either direction, then starts again', () => {
    assert.equal(wordsOf(tap(null, 'won')), 'won’t');
    const phrase = tap(tap(null, 'knock'), 'you');
    assert.equal(wordsOf(phrase), 'you won’t knock');
    assert.equal(wordsOf(tap(phrase, 'cat')), 'cat');
    assert.equal(tap(phrase, 'won'), null);
  });

  it('widens a drag to whole words, and takes no blank one', () => {
    assert.equal(wordsOf(toWholeWords(text, rangeBetween(text, 18, 10))), 'café is shut');
    assert.equal(rangeBetween(text, 3, 4), null);
  });
});

describe('searching', () => {
  const cue = { pageId: 'one', body: '', cards: [light] };
  const note = { pageId: 'one', body: 'Real cat on Fridays', cards: [] };
  const search = (query, pages = [page]) =>
    searchBook(query, { pages, marks: [cue, note], departments: [] });

  it('ignores case, accents, apostrophes, punctuation and wrapping', () => {
    const found = (query) => search(query).lines.map(wordsOf);
    assert.deepEqual(found('CAFE is'), ['café is']);
    assert.deepEqual(found('wont knock then'), ['won’t knock, then']);
    assert.deepEqual(found('have to cli'), ['have to\ncli']);
    assert.deepEqual(found('.*(['), []);
  });

  it('finds cues by number, marks by text and scenes by title', () => {
    assert.deepEqual(search('lx47').marks, [cue]);
    assert.deepEqual(search('fridays').marks, [note]);
    assert.deepEqual(search('act 1 scene 2').scenes, [page]);
  });

  it('stops at its limit', () => {
    assert.equal(search('no', [{ ...page, text: 'No. '.repeat(999) }]).lines.length, MOST_RESULTS);
  });
});

describe('marks', () => {
  const cues = {
    beats: new Map([['beat', { id: 'beat', runsheetId: 'show', bookAnchorId: 'line' }]]),
    cards: new Map([['sound', sound]]),
    cardsByBeat: new Map([['beat', [light, { ...light, cueNumber: '48', isCut: true }, sound]]]),
  };
  const link = (fields) =>
    toMark({ id: 'link', kind: 'cue', visibility: 'company', beatId: 'beat', ...fields }, cues);

  it('shows a beat’s called cards, one card, or that its cue has gone', () => {
    assert.equal(markTitle(link(), []), 'LX 47, SQ 9');
    assert.equal(markTitle(link({ cardId: 'sound' }), []), 'SQ 9');
    assert.equal(markTitle(link({ cardId: 'gone', cueName: 'LX 40' }), []), 'LX 40 (deleted)');
    assert.equal(markTitle(link({ id: 'line', cardId: 'gone' }), []), 'LX 47, SQ 9');
  });

  it('filters a cue by its cards and a note by its author', () => {
    const note = link({ kind: 'note', beatId: null, authorId: 'lee', visibility: 'private' });
    const members = new Map([['lee', { departments: ['lighting'] }]]);
    const titles = (filter) =>
      filterMarks([link(), note], { ...NO_FILTER, ...filter }, members).map((mark) =>
        markTitle(mark, [])
      );
    assert.deepEqual(titles({ departments: ['lighting'] }), ['LX 47', 'Note']);
    assert.deepEqual(titles({ departments: ['sound'] }), ['SQ 9']);
    assert.deepEqual(titles({ visibilities: ['private'] }), ['Note']);
    assert.deepEqual(titles({ kinds: ['annotation'] }), []);
  });

  it('paints a mark on each speech that it covers, with one place in the margin', () => {
    const mark = placeOfWords(page, 'myself.\n\nBEN\nMind');
    assert.deepEqual(marksByBlock(setScene(text), [mark]), [
      { covering: [mark], starting: [mark] },
      { covering: [mark], starting: [] },
    ]);
  });
});

describe('triggers', () => {
  it('leads up to the marked words from within their sentence', () => {
    assert.deepEqual(markedLine(text, placeOfWords(page, 'myself')), {
      lead: '…have to climb in ',
      words: 'myself',
      stop: '.',
    });
    assert.equal(markedLine(text, placeOfWords(page, 'cat')).lead, 'Mind the ');
    assert.equal(markedLine(text, placeOfWords(page, 'climb')).lead, '…I shall have to ');
    assert.equal(markedLine(text, placeOfWords(page, 'Mind')).lead, '');
  });

  it('gives paper the marked words, unless they were cut', () => {
    const anchor = placeOfWords(page, 'to\nclimb');
    assert.equal(triggerOf({ trigger: '' }, anchor), '“to climb”');
    assert.equal(triggerOf({ trigger: 'Bar 32' }, { ...anchor, detached: true }), 'Bar 32');
    assert.equal(triggerOf({ trigger: '' }), '');
  });
});

describe('script order', () => {
  const [first, second] = [page, { id: 'two', order: 1 }];
  const on = (scene, startOffset) => ({ page: scene, startOffset, endOffset: startOffset + 3 });
  const places = [undefined, on(first, 10), undefined, on(second, 50), undefined, undefined];
  const steps = places.map((place, index) => ({
    beat: { act: '', scene: index === 3 ? 'Two' : '' },
  }));

  it('lands a new cue beside its neighbours in the text', () => {
    const land = (place) => landingFor(place, steps, places);
    assert.equal(land(on(first, 2)).index, 0);
    assert.deepEqual(land(on(first, 10)), { index: 1, joins: places[1] });
    assert.deepEqual(land(on(first, 30)), { index: 1 });
    assert.deepEqual(land(on(second, 5)), { index: 2, heading: { act: '', scene: 'Two' } });
    assert.deepEqual(land(on(second, 90)), { index: 3 });
  });

  it('goes by how far through the Book it is while no cue is placed', () => {
    const pages = ['a', 'b'].map((id) => ({ id, text: 'x'.repeat(100) }));
    const land = (pageId, endOffset) =>
      landingFor({ share: shareOfBook(pages, { pageId, endOffset }) }, steps, []).index;
    assert.deepEqual([land('a', 5), land('b', 5), land('b', 100)], [0, 3, 5]);
  });

  it('follows the current line, else the next, else the last one passed', () => {
    assert.equal(placeToFollow(places, -1, 0).place, places[1]);
    assert.equal(placeToFollow(places, 1, 2).place, places[1]);
    assert.equal(placeToFollow(places, 2, 3).place, places[3]);
    assert.equal(placeToFollow(places, 5, -1).place, places[3]);
  });
});
