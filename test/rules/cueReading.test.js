import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareCues } from '@wingcall/rules/cues/compare.js';
import { planImport } from '@wingcall/rules/cues/planImport.js';
import { readCueSheet } from '@wingcall/rules/cues/reading/readCueSheet.js';
import { parseImport } from '@wingcall/rules/cues/schemas.js';
import { STARTING_DEPARTMENTS } from '@wingcall/rules/departments.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { outlineRunsheet } from '@wingcall/rules/runsheets/outline.js';
import fc from 'fast-check';

const departments = [...STARTING_DEPARTMENTS, { key: 'd1', name: 'Flys', prefix: 'FLY' }];

const readCells = (rows, options) =>
  readCueSheet([{ name: '', rows: rows.map((cells, index) => ({ number: index + 1, cells })) }], {
    departments,
    ...options,
  });
const read = (lines, options) =>
  readCells(
    lines.map((line) => line.split('|')),
    options
  );
const called = ({ cues }) => cues.map((cue) => `${cueLabel(cue, departments)}: ${cue.text}`);
const field = (rows, name) => rows.map((row) => row[name]);

const LAYOUTS = {
  'a title block and empty rows above the header': [
    ['The Orchard: sound plot', 'Department|Sound', '', 'Q NO.|DESCRIPTION', '|', '1|Rooks'],
    ['SQ 1: Rooks'],
  ],
  'no header row': [
    ['1|House out', '2.5|Dawn'],
    ['LX 1: House out', 'LX 2.5: Dawn'],
  ],
  'a title but no header': [
    ['The Orchard', '1|Half', 'Opening Number', '2|Out'],
    ['LX 1: Half', 'LX 2: Out'],
  ],
  'no column of cue numbers': [
    ['Description', 'House out', 'Dawn'],
    ['LX: House out', 'LX: Dawn'],
  ],
  'a bare list': [
    ['Preset', 'Blackout'],
    ['LX: Preset', 'LX: Blackout'],
  ],
  'a row counter beside the cue number': [
    ['#|Cue|Look|Count', '1|101|Preshow|5'],
    ['LX 101: Preshow\nCount: 5'],
  ],
  'a department in the number’s heading': [
    ['SQ #|Sound', 'A|Wind', 'AA|Gale'],
    ['SQ A: Wind', 'SQ AA: Gale'],
  ],
  'a department in each number': [
    ['LX 1|Half', 'SFX1|Bell', 'FLY 2|Gauze'],
    ['LX 1: Half', 'SFX1: Bell', 'FLY 2: Gauze'],
  ],
  'a department column': [
    ['Dept|Q|Action', 'audio|1|Bell', 'Flys|1|Tabs'],
    ['SQ 1: Bell', 'FLY 1: Tabs'],
  ],
  'a "Cue" column that holds the line': [
    ['Cue|Effect', 'As the door opens|Hall on'],
    ['LX: Hall on'],
  ],
  'an unnamed number column and text in several': [
    ['|Function 1 type|Function 1 name|Function 2 name', 'LQ3-ON|Scene|Wash|Ripple'],
    ['LQ3-ON: Wash · Ripple'],
  ],
  'a playback program’s types, and ditto marks': [
    ['Number|Type|Name', '1|network|Spot follows', '2|network|”'],
    ['LX 1: Spot follows', 'LX 2: Spot follows'],
  ],
  'German headings': [['Nr.|Stichwort|Beschreibung', '1,5|Vorhang|Mond'], ['LX 1,5: Mond']],
  'headings in words that we do not know': [['Номер|Описание', '1|Луна'], ['LX 1: Луна']],
};

for (const [layout, [lines, cues]] of Object.entries(LAYOUTS))
  test(`a sheet with ${layout} gives its cues`, () => assert.deepEqual(called(read(lines)), cues));

test('a column for each department puts a row’s cues on one beat', () => {
  const reading = read([
    'Cue|Pg|Lights|Audio|Video notes|Comment',
    'G1|4|7|3, 4/d2| |Storm',
    'G2|4|-|||Wait',
    'G3|5|LX 8: Calm||Stars|Night',
  ]);
  assert.deepEqual(called(reading), [
    'LX 7: Storm',
    'SQ 3: Storm',
    'SQ 4/d2: Storm',
    'LX 8: Calm',
    'VQ: Stars',
  ]);
  assert.deepEqual(field(reading.cues, 'beatIndex'), [0, 0, 0, 2, 2]);
  assert.deepEqual(field(reading.beats, 'title'), ['G1 · Storm', 'G2 · Wait', 'G3 · Night']);
  assert.equal(reading.beats[2].trigger, 'p. 5');
});

test('follow-ons and cues that go "with" another share its beat; headings become scenes', () => {
  const { beats, cues, skipped } = read([
    'Cue|Cue line|Action',
    'Act 1, Scene 2',
    'LX 1|Door|Flash',
    'SQ 1|with LX1|Thunder',
    'LX 2|Auto-follow|Restore',
    'INTERVAL',
    'cue|cue line|action',
    'LX 3|Clearance|Dawn',
  ]);
  assert.deepEqual(field(cues, 'beatIndex'), [0, 0, 0, 2]);
  assert.equal(cues[2].isFollowOn, true);
  assert.deepEqual([beats[0].act, beats[0].scene, beats[1].isInterval], ['Act 1', 'Scene 2', true]);
  assert.deepEqual(field(skipped, 'row'), [2, 7]);
});

test('each way of writing a duration is read, and none silently becomes 0', () => {
  const written = [
    '60',
    '1:30',
    '0:01:30',
    '0.00104166',
    '12:01:30 AM',
    '2 min',
    ' ',
    '0',
    'tbc',
    '0.2',
    '99:00:00',
  ];
  const { cues, warnings } = read(['Cue|Duration', ...written.map((cell, at) => `${at}|${cell}`)]);
  assert.deepEqual(field(cues, 'durationSec'), [
    60,
    90,
    90,
    90,
    90,
    120,
    null,
    0,
    null,
    null,
    null,
  ]);
  assert.deepEqual(field(warnings, 'row'), [10, 11, 12]);
  assert.equal(read(['Cue|Mins', '1|5']).cues[0].durationSec, 300);
});

test('an Eos export gives only cues, with parts folded in and follow-ons marked', () => {
  const lines = [
    'START_LEVELS',
    'TARGET_TYPE|TARGET_TYPE_AS_TEXT|TARGET_LIST_NUMBER|TARGET_ID|CHANNEL|LEVEL',
    '1|Cue|1|1|14|80',
    'END_LEVELS',
    'START_TARGETS',
    'TARGET_TYPE|TARGET_TYPE_AS_TEXT|TARGET_LIST_NUMBER|TARGET_ID|PART_NUMBER|LABEL|DURATION|FOLLOW|SCENE_TEXT',
    '15|Cue_List||1||Main',
    '1|Cue|1|1||Lightning|0|F0.5|The heath',
    '1|Cue|1|1.5||Restore|3',
    '1|Cue|1|2||Dawn|20',
    '1|Cue|1|2|1|Cyc|20',
    '1|Cue|1|2|2|Faces|8',
    '1|Cue|2|1||Haze|5',
    '6|Group||1||Backlight',
    'END_TARGETS',
  ];
  const reading = read(lines);
  assert.deepEqual(called(reading), [
    'LX 1: Lightning',
    'LX 1.5: Restore',
    'LX 2: Dawn · Cyc · Faces',
  ]);
  assert.deepEqual(field(reading.cues, 'isFollowOn'), [false, true, false]);
  assert.deepEqual(field(reading.beats, 'scene'), ['The heath', 'The heath']);
  assert.deepEqual(reading.worksheets, ['Cue list 1', 'Cue list 2']);
  assert.deepEqual(called(read(lines, { given: { worksheet: 1 } })), ['LX 2/1: Haze']);
  assert.throws(() => read(lines.slice(0, 7)), /no cues.*from the desk/);
  assert.throws(() => read(lines.slice(0, 4)), /no cues.*from the desk/);
});

test('the person’s corrections replace the guesses', () => {
  const lines = ['Cue|Old|Text', '1|9|Rain'];
  const given = { columns: ['ignore', 'cueNumber', 'text'], department: 'sound' };
  assert.deepEqual(called(read(lines, { given })), ['SQ 9: Rain']);
  assert.deepEqual(called(read(lines, { fileName: 'orchard_video_v2.csv' })), ['VQ 1: Rain']);
});

test('rows with no number are cues, unless they all look like titles', () => {
  const sheet = (first, second) => [
    'Cue|Text',
    `|${first}`,
    '1|a',
    '2|b',
    `|${second}`,
    '3|c',
    '4|d',
    '5|e',
  ];
  assert.equal(read(sheet('Blackout', 'Nell enters')).cues.length, 7);
  const titled = sheet('The Quay', 'Out at Sea');
  assert.deepEqual(field(read(titled).beats, 'scene').slice(1, 3), ['The Quay', 'Out at Sea']);
  assert.equal(read(titled, { given: { unnumberedAreHeadings: false } }).cues.length, 7);
});

test('a skipped row says why, and so does a file with no cues', () => {
  const { skipped, warnings } = read([
    'Cue|Text|Dept|Page',
    '1|Bang|Pyro',
    `${'9'.repeat(25)}|Long`,
    `3|${'a'.repeat(4001)}`,
    '|||7',
  ]);
  assert.deepEqual(field(skipped, 'reason'), [
    'Its cue number is longer than 24 characters.',
    'Its text is longer than 4,000 characters.',
    'It has no cue number or text.',
  ]);
  assert.match(warnings[0].message, /No department is called “Pyro”/);
  assert.throws(() => read(['']), /no cues\. It is empty/);
  assert.throws(() => read(['Cue|Text']), /no cues\. Nothing follows its header/);
});

test('whatever a sheet holds, every row is accounted for and the import is valid', () => {
  const words = [
    'Cue',
    'Text',
    'LX',
    'Sound',
    'Dept',
    'Duration',
    'Beat',
    'Act 2',
    'Interval',
    '"',
    '',
    '1',
    '2.5',
    'auto',
    '1:30',
  ];
  const cell = fc.oneof(fc.constantFrom(...words), fc.string({ unit: 'grapheme' }));
  const property = fc.property(fc.array(fc.array(cell, { maxLength: 5 })), (rows) => {
    let reading;
    try {
      reading = readCells(rows);
    } catch (error) {
      return assert.equal(error.code, 'no_cues', error.stack);
    }
    const { beats, cues, skipped, mapping } = reading;
    const seen = new Set([mapping.headerRow, ...field([...beats, ...cues, ...skipped], 'row')]);
    const isSeen = (number) =>
      seen.has(number) || skipped.some(({ row, lastRow }) => number > row && number <= lastRow);
    assert.ok(rows.every((cells, at) => isSeen(at + 1) || !cells.join('').trim()));
    const outline = outlineRunsheet([], new Map());
    const comparison = compareCues(reading, outline, departments);
    const plan = parseImport(planImport(comparison, comparison, { ...outline, departments }));
    assert.equal(plan.beats.flatMap(({ cards }) => cards).length, cues.length);
  });
  fc.assert(property, { seed: 4, numRuns: 500 });
});
