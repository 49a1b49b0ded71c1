import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../../rules/limits.js';
import { draftSchema, mergeScenes, splitScene } from '../../rules/scripts/draft.js';
import { findScenes } from '../../rules/scripts/scenes/findScenes.js';
import { readHeading } from '../../rules/scripts/scenes/readHeading.js';
import { HARBOUR } from '../support/scripts.js';

/** Reads a script in which "…" stands for a stretch of dialogue and "/" for a blank line. */
const scenesOf = (sketch) =>
  findScenes(sketch.replaceAll(' / ', '\n\n').replaceAll('…', HARBOUR.text).split('\n')).scenes;
const titlesOf = (sketch) =>
  scenesOf(sketch)
    .map(({ scene }) => scene)
    .join(' | ');

describe('reading a heading', () => {
  const headings = [
    ['ACT IV.', 4],
    ['  **Act Two**', 2],
    ['THE THIRD ACT', 3],
    ['Act the Second', 2],
    ['LOW WATER: THE SECOND ACT', 2],
    ['Act 1, Scene 3: The quay', 1, 3],
    ['SCENE TWENTY-ONE', undefined, 21],
    ['[Scene 4a]', undefined, 4],
    ['SECOND SCENE – A NEW TIDE', undefined, 2],
    ['Acte premier', 1],
    ['Scène\u00a02.XIV.', undefined, 14],
    ['Fünfter Aufzug', 5],
    ['2. Akt, 3. Szene', 2, 3],
    ['ATTO SECONDO', 2],
    ['Scena undicesima', undefined, 11],
    ['JORNADA TERCERA', 3],
    ['Actus Quintus. Scœna Tertia.', 5, 3],
  ];
  for (const [line, act, scene] of headings) {
    it(`reads ${line}`, () =>
      assert.deepEqual([readHeading(line).act, readHeading(line).scene], [act, scene]));
  }

  it('is not taken in by lines that only resemble one', () => {
    const lines = [
      ...['ACT DROP', 'END OF ACT I', 'END OF THE FIRST ACT', 'ACT ONE ENDS', 'A FARCE IN ONE ACT'],
      ...['Act one, beginners please', 'Act upon it!', 'I act.', 'ACTIVE', 'SCENE--CHORUS'],
      ...[
        'Scene 2. The quay ........ 14',
        'Acto primero     3',
        'TWO PART HARMONY',
        "Act I'm told",
      ],
    ];
    assert.deepEqual(lines.filter(readHeading), []);
  });
});

describe('finding scenes', () => {
  const sketches = {
    'acts with scenes': [
      'ACT I. / SCENE I. A quay. / … / SCENE II. / … / ACT II. / SCENE I. / …',
      'ACT I · SCENE I. A quay | ACT I · SCENE II | ACT II · SCENE I',
    ],
    'short scenes with no blank lines': ['Scene 1\nA: Hello\nScene 2\nB: Bye', 'Scene 1 | Scene 2'],
    'scenes numbered straight through': [
      'ACT 1 / Scene 1 / … / ACT 2 / Dusk. / Scene 2 / …',
      'ACT 1 · Scene 1 | ACT 2 · Scene 2',
    ],
    'a contents list': [
      'Contents\nACT I\nACT II / ACT I / A: Hello. / ACT II / B: Bye.',
      'Front matter | ACT I | ACT II',
    ],
    'a synopsis worded unlike the headings': [
      'ACT I. A quay. / ACT II. An island. / … / FIRST ACT / SCENE / … / SECOND ACT / …',
      'Front matter | FIRST ACT | SECOND ACT',
    ],
    'a list of acts before acts with scenes': [
      'Act 1\nAct 2 / Act 1 / Scene 1 / … / Act 2 / Scene 1 / …',
      'Front matter | Act 1 · Scene 1 | Act 2 · Scene 1',
    ],
    'a citation before the play and an index after it': [
      'ACTO I, ESCENA II. / ACTO PRIMERO. / ESCENA I. / … / ESCENA II. / … / FIN. / Acto primero  3',
      'Front matter | ACTO PRIMERO · ESCENA I | ACTO PRIMERO · ESCENA II | Back matter',
    ],
    'a prologue, a speaker of that name and an epilogue': [
      'PROLOGUE / … / ACT I / … / PROLOGUE.\nBear with us. / … / ACT II / … / Epilogue / …',
      'PROLOGUE | ACT I | ACT II | Epilogue',
    ],
    'acts mentioned in directions and speeches': [
      'ACT I / … / WREN\nAct Two. That is where it fails. / ACT II / The same quay as in\nAct I. / … / ACT III / … / ACT IV / …',
      'ACT I | ACT II | ACT III | ACT IV',
    ],
    'running heads': [
      'ACT 1 / Scene 1 / … / ACT 1 / … / Scene 1 (continued) / … / Scene 2 / …',
      'ACT 1 · Scene 1 | ACT 1 · Scene 2',
    ],
    'a wrapped heading': [
      'SCENE I. The same. A shingle beach, with a path that leads to the\nlighthouse. / …',
      'SCENE I. The same. A shingle beach, with a path that leads to the lighthouse',
    ],
    'a one-act with only a setting': [
      'PERSONS / WREN / SCENE. / … / End of this ebook / Terms of use',
      'Front matter | Scene 1 | Back matter',
    ],
    'a speech that is only "Fine."': ['Scene 1 / WREN\nFine. / …', 'Scene 1'],
    'bare numbers': ['1. / … / 2. / … / 7 / … / 3. / …', '1 | 2 | 3'],
    parts: ['PART ONE / … / PART TWO / …', 'PART ONE | PART TWO'],
    'a song in parts': ['ACT 1 / PART 1 / … / PART 2 / …', 'ACT 1'],
    'a screenplay': ['EXT. QUAY - NIGHT / … / INT. HUT / …', 'EXT. QUAY - NIGHT | INT. HUT'],
    'a collection': [
      `ACT I / … / ACT II / … / CURTAIN / EBB / CHARACTERS / SCENE: a hut / ${'… / '.repeat(14)}CURTAIN / FLOOD / CHARACTERS / ACT I / …`,
      'ACT I | ACT II | EBB | FLOOD · ACT I',
    ],
    'acts that list their own characters': [
      'ACT I / CHARACTERS / … / CURTAIN / ACT II / CHARACTERS / …',
      'ACT I | ACT II',
    ],
  };
  for (const [trait, [sketch, titles]] of Object.entries(sketches))
    it(`copes with ${trait}`, () => assert.equal(titlesOf(sketch), titles));

  it("keeps an act's own title and setting in its first scene", () => {
    assert.deepEqual(scenesOf('Acte I. La marée / Un quai. / Scène I. /   Holà !'), [
      { scene: 'Acte I · Scène I', text: 'Acte I. La marée\n\nUn quai.\n\n\n  Holà !' },
    ]);
  });

  it('moves a stage direction from a heading into the text', () => {
    const headings = [
      ['SCENE I. An open Place', '. ', 'Thunder and Lightning.'],
      ['SCENE II. A quay', '. ', 'Enter WREN, running.'],
      ['Scene 3', ' – ', 'Lights up on the hut.'],
      ['ACT I', ' ', '[The quay at dusk. WREN waits.]'],
      ['Scene 4: The hut', ' ', '(Wren is asleep by the stove)'],
      ['Scene 5', ' ', '(Wren is asleep,\nand the stove is out.)'],
    ];
    for (const [scene, gap, direction] of headings)
      assert.deepEqual(scenesOf(`${scene}${gap}${direction} / WREN. Hello.`), [
        { scene, text: `${direction}\n\nWREN. Hello.` },
      ]);
    for (const title of ['Scene 6 (Reprise)', 'Scene 7: Thunder Bay', 'Scene 8. Entertainment'])
      assert.equal(titlesOf(`${title} / …`), title);
  });

  it('divides a scene that is over the limit, and says so', () => {
    const { scenes, warnings } = findScenes(['ACT I', ...Array(1_000).fill(`${HARBOUR.text}\n`)]);
    assert.deepEqual(
      scenes.map(({ scene }) => scene),
      ['ACT I', 'ACT I (continued)']
    );
    assert.ok(scenes.every(({ text }) => text.length <= LIMITS.sceneChars));
    assert.match(warnings[0], /200,000/);
  });

  it('loses no word of any script, and gives a draft that can be saved', () => {
    const line = fc.constantFrom(
      ...[
        '',
        '',
        '',
        'ACT I',
        'Act 2. At sea',
        'Scene 1',
        'SCENE II. A hut',
        'SCENE III. A hut. Enter WREN',
        'PROLOGUE',
        'Epilogue',
      ],
      ...[
        'SCENE.',
        'CURTAIN',
        'THE END',
        'CHARACTERS',
        'INT. HUT',
        '1',
        '2',
        'WREN. Yes, in',
        '***',
      ],
      ...['THE LONG LAST ACT', `Scene 3: ${'far '.repeat(14)}`, `ACT 3 - ${'long '.repeat(90)}`]
    );
    const wordsOf = (text) => text.match(/\w+/g) ?? [];
    const property = fc.property(fc.array(line, { size: 'medium' }), (lines) => {
      const { scenes } = findScenes(['Words', ...lines]);
      assert.deepEqual(draftSchema.parse({ scenes }).scenes, scenes);
      const found = wordsOf(scenes.map(({ scene, text }) => `${scene} ${text}`).join(' '));
      for (const word of wordsOf(lines.join(' '))) {
        assert.ok(found.includes(word), word);
        found.splice(found.indexOf(word), 1);
      }
    });
    fc.assert(property, { seed: 5, numRuns: 500 });
  });
});

describe('correcting a preview', () => {
  it('splits and merges back to the same scene', () => {
    const halves = splitScene(HARBOUR, HARBOUR.text.indexOf('WREN. Then'));
    assert.equal(halves[1].scene, 'The harbour (continued)');
    assert.deepEqual(mergeScenes(...halves), HARBOUR);
  });

  it('returns a merged heading to the text', () => {
    const { text } = mergeScenes({ scene: 'A', text: 'One.' }, { scene: 'Scene 2', text: 'Two.' });
    assert.equal(text, 'One.\n\nScene 2\n\nTwo.');
  });
});
