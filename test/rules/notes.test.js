import { excerpt } from '@wingcall/rules/excerpt.js';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { STARTING_DEPARTMENTS } from '@wingcall/rules/departments.js';
import { notes } from '@wingcall/rules/notes/resources.js';
import { asSeenBy, isRecipient, withResponse } from '@wingcall/rules/notes/responses.js';
import { searchNotes } from '@wingcall/rules/notes/search.js';
import fc from 'fast-check';

const SEEDED = { seed: 7, numRuns: 300 };
const inSound = (userId) => ({ userId, role: 'crew', departments: ['sound'] });
const note = notes.build({ text: 'The café sign', toDepartments: ['sound'] }, inSound('author'));
const answered = (answers) =>
  answers.reduce((current, answer) => ({ ...current, ...withResponse(current, answer) }), note);

test('recipients’ answers give the same note in whatever order they arrive', () => {
  const answer = fc.record({
    userId: fc.constantFrom('a', 'b', 'c'),
    status: fc.constantFrom(undefined, 'open', 'acknowledged', 'done'),
  });
  const twoOrders = fc.array(answer).chain((given) => {
    const timed = given.map((one, index) => ({ ...one, at: new Date(index).toISOString() }));
    return fc.tuple(fc.constant(timed), fc.shuffledSubarray(timed, { minLength: timed.length }));
  });
  fc.assert(
    fc.property(twoOrders, ([made, arrived]) =>
      assert.deepEqual(answered(arrived), answered(made))
    ),
    SEEDED
  );
});

test('one person’s acknowledgement is theirs alone, and the author sees it', () => {
  const current = answered([{ userId: 'a', status: 'acknowledged', at: '2027' }, { userId: 'b' }]);
  const viewOf = (userId) => {
    const { status, isRead, responses } = asSeenBy(inSound(userId), current);
    return [status, isRead, Object.keys(responses)];
  };
  assert.deepEqual(viewOf('author'), ['acknowledged', true, ['a', 'b']]);
  assert.deepEqual(viewOf('b'), ['open', true, ['b']]);
  assert.deepEqual(viewOf('c'), ['open', false, []]);
});

test('a note to your own department is not for you, unless you name yourself', () => {
  assert.equal(isRecipient(inSound('author'), note), false);
  assert.equal(isRecipient(inSound('author'), { ...note, toUserIds: ['author'] }), true);
});

test('search finds a note by cue, words, author or department', () => {
  const lookups = {
    cards: new Map([['card', { type: 'light', cueNumber: '47', department: 'lighting' }]]),
    members: new Map([['author', { displayName: 'Imogen' }]]),
    departments: STARTING_DEPARTMENTS,
  };
  const finds = (query) => searchNotes([{ ...note, cardId: 'card' }], query, lookups).length === 1;
  assert.ok(['lx47', 'sign CAFE', 'imo', 'sound', ' '].every(finds));
  assert.ok(!['lx4', 'sign lighting'].some(finds));
});

test('an excerpt fits its limit and splits no character', () => {
  const fits = (text, most) =>
    excerpt(text, most).length <= most && excerpt(text, most).isWellFormed();
  const texts = fc.string({ unit: 'grapheme' });
  fc.assert(fc.property(texts, fc.integer({ min: 2, max: 12 }), fits), SEEDED);
});
