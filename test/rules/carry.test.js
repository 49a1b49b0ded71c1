import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createCarrier } from '../../rules/scripts/carry/createCarrier.js';
import { createPlaywright, typeset } from '../support/inventedPlay.js';
import { HARBOUR, ISLAND, rangeOf } from '../support/scripts.js';

const book = (...texts) => texts.map((text) => ({ scene: 'Scene', text }));

/** Carries the «marked» words to another text, and shows where they land. */
function carried(marked, text) {
  const range = { page: 0, startOffset: marked.indexOf('«'), endOffset: marked.indexOf('»') - 1 };
  const place = createCarrier(book(marked.replace(/[«»]/g, '')), book(text))(range);
  if (!place) return null;
  const { startOffset, endOffset } = place;
  return `${text.slice(0, startOffset)}«${text.slice(startOffset, endOffset)}»${text.slice(endOffset)}`;
}

const CHORUS = 'ALL. Haul away, the tide is turning, haul away for home.';

describe('carrying a range to a new text', () => {
  const follows = {
    'an insertion before it': ['Lights «fade» now.', 'Slowly the lights «fade» now.'],
    'a text of one word': ['«Blackout».', 'She leaves. «Blackout». Music.'],
    'a cut around it': ['Well, I say, that is the «question».', 'The «question».'],
    'new wrapping and case': ['I have «lost\nthe key» again', 'I have «LOST the key»\nagain'],
    'new punctuation': ['«Out, you dog:» out I say', '«Out you dog!» Out, I say.'],
    'new spelling': ['Wee haue «loſt the olde keye» againe', 'We have «lost the old key» again'],
    'a corrected slip': ['Are you fond of «polities?»', 'Are you fond of «politics?»'],
    'part of a word': ['An un«like»ly tale', 'It is an un«like»ly tale'],
    'words added inside it': ['He «shuts the door» hard', 'He «shuts the great oak door» hard'],
    'its last word cut': ['He «slowly shuts the door» and goes', 'He «slowly shuts the» and goes'],
    'a dash': ['I only meant «—» never mind', 'Oh! I only meant «—» never mind'],
    'emoji before it': ['🎭 We «bow» twice', '🎭🎭 Then we «bow» twice'],
    'a script without spaces': ['他慢慢地«关上门»然后离开', '夜里，他慢慢地«关上门»然后离开'],
    'the same opening just above it': [
      'WREN. Please.\nOSKAR. «No.»\nWREN. Why?',
      'WREN. Please.\nOSKAR. No. Not in this fog.\nOSKAR. «No.»\nWREN. Why?',
    ],
    'the second of two choruses': [
      `First verse here.\n${CHORUS}\nSecond verse now.\n${CHORUS.replace('tide', '«tide»')}\nEnd.`,
      `A new opening.\n${CHORUS}\nSecond verse now.\n${CHORUS.replace('tide', '«tide»')}\nThey go.`,
    ],
  };
  for (const [change, [before, after]] of Object.entries(follows)) {
    it(`follows ${change}`, () => assert.equal(carried(before, after.replace(/[«»]/g, '')), after));
  }

  const detaches = {
    'its words are cut': ['He waits. «A shot.» He falls.', 'He waits. He falls.'],
    'its word is replaced': ['Bring the «red» lamp here', 'Bring the blue lamp here'],
    'its line is rewritten': ['Go. «I love the sea» Stop.', 'Go. Fetch me the long rope. Stop.'],
    'either of two choruses could be the cut one': [
      `Verse.\n${CHORUS.replace('tide', '«tide»')}\n${CHORUS}\nEnd.`,
      `Verse.\n${CHORUS}\nEnd.`,
    ],
    'its chorus is cut and another remains': [
      `One verse.\n${CHORUS.replace('tide', '«tide»')}\nThen two more.\n${CHORUS}\nEnd.`,
      `One verse.\nThen two more.\n${CHORUS}\nEnd.`,
    ],
    'the text is emptied': ['«Blackout».', ''],
  };
  for (const [change, [before, after]] of Object.entries(detaches)) {
    it(`gives up where ${change}`, () => assert.equal(carried(before, after), null));
  }

  it('follows a scene that moves and is edited', () => {
    const edited = `Later.\n\n${HARBOUR.text.replace('double', 'twice')}`;
    const carry = createCarrier([HARBOUR, ISLAND], [ISLAND, { ...HARBOUR, text: edited }]);
    assert.deepEqual(carry({ page: 0, ...rangeOf(HARBOUR.text, 'No.', 2) }), {
      page: 1,
      ...rangeOf(edited, 'No.', 2),
    });
  });

  it('follows one short line to the far end of the play', () => {
    const line = 'WREN. For double the fare?';
    const moved = `${ISLAND.text}\n\n${line}\n\nCurtain.`;
    const carry = createCarrier([HARBOUR, ISLAND], book(HARBOUR.text.replace(line, ''), moved));
    assert.deepEqual(carry({ page: 0, ...rangeOf(HARBOUR.text, 'fare') }), {
      page: 1,
      ...rangeOf(moved, 'fare'),
    });
  });

  it('stays on a reworded speech when its old wording is reprised later', () => {
    const reworded = HARBOUR.text.replace('explain it', 'account for that');
    const reprise = `${ISLAND.text}\n\n${/WREN\. Then.*/.exec(HARBOUR.text)}`;
    const carry = createCarrier([HARBOUR, ISLAND], book(reworded, reprise));
    for (const words of ['swim', 'coroner'])
      assert.deepEqual(carry({ page: 0, ...rangeOf(HARBOUR.text, words) }), {
        page: 0,
        ...rangeOf(reworded, words),
      });
  });

  it('keeps marks in their own act when two long acts have the same dialogue', () => {
    const [{ text }] = typeset(createPlaywright(1).write(1, 80)).scenes;
    const edited = text.replaceAll('No.', 'No, never.');
    const carry = createCarrier(book(text, text), book(edited, edited));
    const words = text.split('\n\n').find((speech, at) => at > 40 && /^WREN.{60}/.test(speech));
    for (const page of [0, 1])
      assert.deepEqual(carry({ page, ...rangeOf(text, words) }), {
        page,
        ...rangeOf(edited, words),
      });
  });

  it('places nothing in a different play', () => {
    const carry = createCarrier([HARBOUR], [ISLAND]);
    for (const { 0: word, index } of HARBOUR.text.matchAll(/\S+/g))
      assert.equal(carry({ page: 0, startOffset: index, endOffset: index + word.length }), null);
  });

  it('misplaces under 0.5% of marks over random edits to plays with choruses', (test) => {
    const tally = { right: 0, loose: 0, misplaced: 0, cut: 0 };
    for (let seed = 1; seed <= 40; seed += 1) {
      const playwright = createPlaywright(seed);
      const play = playwright.write(5, 30);
      const [was, is] = [play, playwright.revise(play, seed)].map(typeset);
      const carry = createCarrier(was.scenes, is.scenes);
      for (const [word, range] of was.ranges) {
        const [got, wanted] = [carry(range), is.ranges.get(word)];
        if (!got) tally[wanted ? 'loose' : 'cut'] += 1;
        else if (got.page === wanted?.page && got.startOffset === wanted.startOffset)
          tally.right += 1;
        else tally.misplaced += 1;
      }
    }
    test.diagnostic(JSON.stringify(tally));
    assert.ok(tally.misplaced < tally.right * 0.005 && tally.loose < tally.right * 0.02);
  });

  it('answers any texts with null or a range inside the new one', () => {
    const piece = fc.constantFrom(
      'no',
      'No.',
      'é',
      ' ',
      ' ',
      '\n',
      '—',
      '🎭',
      '门',
      "it's",
      'haul'
    );
    const texts = fc.array(fc.string({ unit: piece, minLength: 1, maxLength: 40, size: 'max' }), {
      minLength: 1,
      maxLength: 3,
    });
    const property = fc.property(
      texts,
      texts,
      fc.nat(),
      fc.nat(),
      (before, after, from, length) => {
        const startOffset = from % before[0].length;
        const range = {
          page: 0,
          startOffset,
          endOffset: startOffset + 1 + (length % (before[0].length - startOffset)),
        };
        assert.deepEqual(createCarrier(book(...before), book(...before))(range), range);
        for (const draft of [after, [after[0] + before[0]], [before[0].slice(1) + after[0]]]) {
          const place = createCarrier(book(...before), book(...draft))(range);
          if (!place) continue;
          assert.ok(place.startOffset >= 0 && place.startOffset < place.endOffset);
          assert.ok(place.endOffset <= draft[place.page].length);
        }
      }
    );
    fc.assert(property, { seed: 5, numRuns: 1_000 });
  });
});
