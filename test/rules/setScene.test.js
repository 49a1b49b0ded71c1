import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { cutIntoWords, cutRuns, textOf } from '../../rules/book/runs.js';
import { listCharacters, setScene } from '../../rules/book/setScene.js';
import { LIMITS } from '../../rules/limits.js';

const linesOf = (text) => setScene(text).flatMap(({ lines }) => lines);
const set = (...source) =>
  linesOf(source.join('\n')).map(({ kind, runs }) => `${kind}: ${textOf(runs)}`);

describe('setting a scene', () => {
  const exchange = [
    'speaker: IDA',
    'speech: Who is there?',
    'speaker: OLD BEN',
    'speech: Only me.',
  ];
  const styles = {
    'above the speech': 'IDA\nWho is there?\n\nOLD BEN\nOnly me.',
    'above it, with a stop': 'IDA.\nWho is there?\n\nOLD BEN.\nOnly me.',
    'above it, with no blank lines': 'IDA\nWho is there?\nOLD BEN\nOnly me.',
    'in paragraphs of their own': 'IDA:\n\nWho is there?\n\nOLD BEN:\n\nOnly me.',
    'before a colon': 'IDA: Who is there?\nOLD BEN:\tOnly me.',
    'with nothing after them': 'IDA Who is there?\nOLD BEN Only me.',
    'in small letters': 'Ida.  Who is there?\n\nOld Ben.  Only me.',
    'in small letters, before a colon': 'Ida: Who is there?\nOld Ben: Only me.',
  };
  for (const [style, text] of Object.entries(styles)) {
    it(`finds speakers ${style}`, () => {
      const lower = (lines) => lines.map((line) => line.toLowerCase());
      assert.deepEqual(lower(set(text)), lower(exchange));
    });
  }

  it('lets wrapped prose flow while verse beside it keeps its lines', () => {
    const verse = [
      'The harbour sleeps, and all her little windows are put out;',
      'The moon alone keeps watch, and counts the boats, and yawns,',
      'And so shall I.',
    ];
    const prose = [
      'I have been standing on this doorstep since the clock struck',
      'nine, and in all that time not one soul has passed but old',
      'Ben and his goat.',
    ];
    assert.deepEqual(set('IDA.', ...prose, '', 'BEN.', ...verse), [
      'speaker: IDA',
      `speech: ${prose.join(' ')}`,
      'speaker: BEN',
      ...verse.map((line) => `speech: ${line}`),
    ]);
  });

  it('hides the underscores of italics, and keeps those of blanks and names', () => {
    const shown = (words) => set(`IDA.\n${words}`)[1].replace('speech: ', '');
    assert.equal(
      shown('[Airily_._] _Every_body knows some_thing_, _my dear_.'),
      '[Airily.] Everybody knows something, my dear.'
    );
    const real = 'Dear ____, pay £__.__ by __/__ for S_M_TH, _ _ _ and act_one_final.wav.';
    assert.equal(shown(real), real);
  });

  it('sets directions apart, and goes on with the speech after one', () => {
    const text = 'IDA.\n_[rising]_ Hush.\n\n[A knock,\nThen another.]\n\nCome in!\nEnter Ben.';
    assert.deepEqual(set(text).slice(1), [
      'speech: [rising] Hush.',
      'direction: [A knock, Then another.]',
      'speech: Come in!',
      'direction: Enter Ben.',
    ]);
    assert.equal(textOf(linesOf(text)[1].runs.filter((run) => run.isDirection)), '[rising]');
    assert.deepEqual(
      setScene(text).map(({ speaker }) => speaker),
      ['IDA', null, 'IDA']
    );
  });

  it('reads an unbracketed paragraph as action where directions have no brackets', () => {
    assert.equal(
      set('IDA', 'Hush.', '', 'She bolts the door.').at(-1),
      'direction: She bolts the door.'
    );
  });

  it('knows lyrics by a tilde, by capitals, or by the heading of a song', () => {
    assert.deepEqual(set('IDA', '~Row, my dear', 'Faster.').slice(1), [
      'lyric: Row, my dear',
      'speech: Faster.',
    ]);
    assert.deepEqual(set('IDA', 'ROW ON', 'ROW ON').slice(1), ['lyric: ROW ON', 'lyric: ROW ON']);
    assert.deepEqual(set('DUET', '', 'IDA: Row, my dear,'), [
      'heading: DUET',
      'speaker: IDA',
      'lyric: Row, my dear,',
    ]);
  });

  it('lists each character of a shared speech', () => {
    assert.deepEqual(listCharacters(setScene('BEN\nGo.\n\nIDA & BEN\nNo.')), [
      { name: 'BEN', speeches: 2 },
      { name: 'IDA', speeches: 1 },
    ]);
  });

  it('cuts the largest scene into small blocks, whatever it holds', () => {
    for (const filler of ['word ', 'x', 'A ', '(', '_a ', 'a\n', 'AB\n\n', '🎭']) {
      const blocks = setScene(filler.repeat(LIMITS.sceneChars / filler.length));
      assert.ok(blocks.length > 40, filler);
      assert.ok(
        blocks.every((block) => block.endOffset - block.startOffset <= 4000),
        filler
      );
    }
  });

  const scraps = [
    'IDA',
    'Ben.',
    'OLD BEN:',
    'no',
    'É',
    '🎭',
    '2',
    'a long and winding stretch of words that wraps here',
  ];
  const signs = [
    ' ',
    '  ',
    '\n',
    '\n\n',
    '\t',
    '\u00a0',
    '.',
    '-',
    '_',
    '*',
    '~',
    '[',
    ']',
    '(',
    ')',
  ];
  const scene = fc
    .array(fc.constantFrom(...scraps, ...signs), { size: 'medium' })
    .map((parts) => parts.join(''));
  const lettersOf = (text) => text.replace(/[^\p{L}\d🎭]/gu, '');

  it('shows every letter once, in order, at its own offset, however runs are cut', () => {
    const range = fc
      .tuple(fc.nat(200), fc.integer({ min: 1, max: 40 }))
      .map(([from, length]) => ({ startOffset: from, endOffset: from + length }));
    const property = fc.property(scene, fc.array(range), (text, ranges) => {
      const pieces = linesOf(text).flatMap(({ runs }) => cutRuns(cutIntoWords(runs), ranges));
      assert.equal(lettersOf(textOf(pieces)), lettersOf(text));
      for (const { start, text: shown, ranges: covering } of pieces) {
        assert.equal(
          shown.replace(/\s/g, ' '),
          text.slice(start, start + shown.length).replace(/\s/g, ' ')
        );
        assert.deepEqual(
          covering,
          ranges.filter((each) => each.startOffset <= start && start < each.endOffset)
        );
      }
    });
    fc.assert(property, { seed: 5, numRuns: 500 });
  });
});
