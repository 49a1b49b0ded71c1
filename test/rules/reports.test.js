import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as formatting from '@wingcall/rules/reports/formatting.js';
import { reportFromRun } from '@wingcall/rules/reports/fromRun.js';
import { inTimeOrder, totalLines } from '@wingcall/rules/reports/layout.js';
import { reports } from '@wingcall/rules/reports/resources.js';
import { parseRichText, plainText, pointsOf } from '@wingcall/rules/reports/richText.js';
import { lastRecipients, nextTitle, stillPresent } from '@wingcall/rules/reports/templates.js';
import { withTiming, workingDay } from '@wingcall/rules/reports/timings.js';
import { unreadState } from '@wingcall/rules/reports/unread.js';
import fc from 'fast-check';

const SEEDED = { seed: 7, numRuns: 500 };
const LONDON = 'Europe/London';
const totals = (report, zone = LONDON) => totalLines(report, zone).map(({ value }) => value);
const performance = (date, ...spans) => ({
  template: 'performance',
  date,
  timings: spans.map(([kind, start, end]) => ({ kind, start, end, durationSec: null })),
});

test('curtain up 23:30 and down 00:45 is 1:15:00, filed under the first date', () => {
  const span = { startedAt: '2027-06-06T03:30:00Z', endedAt: '2027-06-06T04:45:00Z' };
  const hold = { startedAt: '2027-06-06T04:05:00Z', endedAt: '2027-06-06T04:07:30Z' };
  const summary = {
    ...span,
    sessionId: null,
    kind: 'performance',
    acts: [{ ...span, title: 'Show', durationSec: 4500 }],
    intervals: [],
    holds: [{ ...hold, beatTitle: 'On deck', reason: 'Revolve', durationSec: 150 }],
    marks: [{ at: hold.startedAt, beatTitle: 'On deck', text: '' }],
  };
  const { report, incidents } = reportFromRun(summary, 'America/New_York');

  assert.equal(reports.createSchema.parse(report).date, '2027-06-05');
  assert.deepEqual(totals(report, 'America/New_York'), ['23:30', '00:45', '1:12:30', '1:15:00']);
  assert.equal(report.timings[1].label, 'Hold at On deck: Revolve');
  assert.deepEqual(incidents, [{ type: 'mark', time: '00:05', text: 'On deck' }]);
});

test('typed times run across midnight and across a clock change', () => {
  assert.equal(totals(performance('2027-03-06', ['act', '23:30', '00:45'])).at(-1), '1:15:00');
  const lateShow = performance('2027-03-27', ['act', '23:30', '00:15'], ['act', '00:30', '02:15']);
  assert.equal(totals(lateShow).at(-1), '1:30:00');
});

test('a held house and a hold in the interval take nothing from the playing time', () => {
  const report = performance(
    '2027-03-06',
    ['hold', '19:30', '19:35'],
    ['act', '19:35', '20:35'],
    ['interval', '20:35', '21:00'],
    ['hold', '20:55', '21:00'],
    ['act', '21:00', '21:30'],
    ['act', '', '']
  );
  assert.deepEqual(totals(report), ['19:35', '21:30', '1:30:00', '1:55:00']);
});

test('a timing added late takes its place in the evening', () => {
  const acts = [{ start: '23:00' }, { start: '00:10' }];
  const placeOf = (start) => withTiming(acts, { start }).findIndex((one) => one.start === start);
  assert.deepEqual(['22:55', '23:40', '00:30', ''].map(placeOf), [0, 1, 2, 2]);
});

test('incidents after midnight follow the evening’s, and untimed ones come last', () => {
  const incidents = ['', '00:20', '23:50', '10:00'].map((time) => ({ time }));
  assert.deepEqual(
    inTimeOrder(incidents).map(({ time }) => time),
    ['10:00', '23:50', '00:20', '']
  );
});

test('a report follows the last one’s number and recipients', () => {
  const sent = (template, title, publishedAt, recipientIds) => ({
    template,
    title,
    publishedAt,
    recipientIds,
    toDepartments: ['sound', 'flys'],
  });
  const earlier = [
    sent('performance', 'Performance 6: press', '2027-03-02', ['here', 'gone']),
    sent('performance', 'Gala', '2027-03-01', []),
    sent('rehearsal', 'Rehearsal 30', '2027-03-03', []),
  ];
  assert.equal(nextTitle('performance', earlier), 'Performance 7');
  const members = [
    { userId: 'here', status: 'active', departments: [] },
    { userId: 'gone', status: 'removed', departments: [] },
  ];
  assert.deepEqual(
    stillPresent(lastRecipients('performance', earlier), {
      members,
      departments: [{ key: 'sound' }],
    }),
    { recipientIds: ['here'], toDepartments: ['sound'] }
  );
});

const pieces = [
  'a',
  'b',
  ' ',
  '    ',
  '\t',
  '\n',
  '\n\n',
  '*',
  '**',
  '_',
  '- ',
  '1. ',
  '# ',
  '\\',
  '<',
  '>',
  '[',
  '](',
  ')',
  '&',
  '`',
];
const markdown = fc.string({ unit: fc.constantFrom(...pieces), size: 'medium' });
const letters = (text) => text.replace(/[^a-z<>[\]&`]/g, '');

test('rich text keeps every letter and bracket, however it is nested', () => {
  const keepsAll = (text) => assert.equal(letters(plainText(parseRichText(text))), letters(text));
  fc.assert(fc.property(markdown, keepsAll), SEEDED);
  for (let depth = 1; depth < 30; depth += 1) keepsAll(`${'- '.repeat(depth)}deep\n\nafter`);
});

test('each paragraph and outer list item is one point', () => {
  assert.deepEqual(pointsOf('**LX 4** late\nagain\n\n- Porthole\n  - the second\n-\n- Haze'), [
    'LX 4 late\nagain',
    'Porthole\n\n• the second',
    'Haze',
  ]);
});

/** Applies a button to text whose selection lies between bars, or whose caret is one bar. */
function pressing(button, marked) {
  const start = marked.indexOf('|');
  const end = Math.max(start, marked.lastIndexOf('|') - 1);
  const result = formatting[button]({ text: marked.replaceAll('|', ''), start, end });
  return `${result.text.slice(0, result.start)}|${result.text.slice(result.start)}`;
}

test('the formatting buttons write markup, and take it off again', () => {
  const cases = [
    ['toggleBold', 'a |late cue |b', 'a **late cue** |b'],
    ['toggleBold', 'a la|te b', 'a **late**| b'],
    ['toggleBold', 'a **|late|** b', 'a late| b'],
    ['toggleBold', 'a |', 'a **|**'],
    ['toggleItalic', '**late**|', '***late***|'],
    ['toggleItalic', '|- a\n\n- b|', '- *a*\n\n- *b*|'],
    ['toggleBullets', '|', '- |'],
    ['toggleBullets', 'a\n- b|', 'a\nb|'],
    ['toggleNumbers', '|- a\nb\n|c', '1. a\n2. b|\nc'],
  ];
  for (const [button, before, after] of cases) assert.equal(pressing(button, before), after);
});

test('no formatting button changes the words', () => {
  const buttons = fc.constantFrom('toggleBold', 'toggleItalic', 'toggleBullets', 'toggleNumbers');
  function keepsWords(text, button, ...places) {
    const [start, end] = places.map((place) => place % (text.length + 1)).sort((a, b) => a - b);
    assert.equal(letters(formatting[button]({ text, start, end }).text), letters(text));
  }
  fc.assert(fc.property(markdown, buttons, fc.nat(), fc.nat(), keepsWords), SEEDED);
});

test('Return carries a list on, and ends it on an empty item', () => {
  const afterReturn = (text) => formatting.continueList(text, `${text}\n`);
  assert.deepEqual(['- a', '9. a', '- a\n- ', 'a'].map(afterReturn), [
    '- a\n- ',
    '9. a\n10. ',
    '- a\n\n',
    'a\n',
  ]);
});

test('a report begun in the small hours belongs to the evening before', () => {
  assert.equal(workingDay('2027-06-10T23:20:00Z', LONDON), '2027-06-10');
  assert.equal(workingDay('2027-06-11T04:00:00Z', LONDON), '2027-06-11');
});

test('a report is unread for those it was sent to, until they have seen its last correction', () => {
  const [monday, tuesday, wednesday] = ['2027-03-01', '2027-03-02', '2027-03-03'];
  const stateOf = (report, reader) =>
    unreadState({ publishedAt: tuesday, ...report }, { userId: 'me', since: monday, ...reader });
  assert.equal(stateOf({}), 'new');
  assert.equal(stateOf({ correctedAt: wednesday, readerIds: ['me'] }), 'new');
  assert.equal(stateOf({ correctedAt: wednesday }, { readAt: tuesday }), 'corrected');
  assert.equal(stateOf({}, { readAt: tuesday }), null);
  assert.equal(stateOf({}, { since: wednesday }), null);
  for (const other of [{ publishedAt: null }, { readerIds: ['you'] }, { authorId: 'me' }])
    assert.equal(stateOf(other), null);
});
