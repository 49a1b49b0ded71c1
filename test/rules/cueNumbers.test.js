import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flagCueNumbers, numberBetween, offerCueNumber } from '@wingcall/rules/cues/cueNumbers.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { cards } from '@wingcall/rules/runsheets/resources.js';
import { namesCue } from '@wingcall/rules/runsheets/search.js';
import fc from 'fast-check';

const card = (cueNumber, fields) => cards.build({ type: 'light', cueNumber, ...fields });
const stepsOf = (list) =>
  list.map((entry, id) => ({
    cards: [{ ...(typeof entry === 'string' ? card(entry) : entry), id }],
  }));
const flagsOf = (list) => Object.fromEntries(flagCueNumbers(stepsOf(list), []));

test('a cue between LX 2 and LX 3 is offered 2.5, whatever sound is doing', () => {
  const steps = stepsOf(['1', '2', card('2.5', { type: 'sound' }), '3']);
  assert.equal(offerCueNumber(steps, 2, card(''), []), '2.5');
  assert.equal(offerCueNumber(steps, 3, card(''), []), '4');
  assert.equal(offerCueNumber(steps, -1, card(''), []), '0.5');
});

test('an offer is written like its neighbours', () => {
  for (const [earlier, later, offer] of [
    [[], [], '1'],
    [['10'], ['20'], '11'],
    [['2.5'], ['3'], '2.7'],
    [['2'], ['2.1'], '2.05'],
    [['007'], [], '008'],
    [['LFX4'], ['LFX5'], 'LFX4.5'],
    [['12A'], ['12C'], '12B'],
    [['B'], [], 'C'],
    [['4', 'Standby'], [], '5'],
    [['6', '5'], [], '5A'],
  ])
    assert.equal(numberBetween(earlier, later), offer, `${earlier} … ${later}`);
});

test('a cut cue keeps its number, and blocking is unnumbered until someone numbers it', () => {
  assert.equal(offerCueNumber(stepsOf(['1', card('2', { isCut: true })]), 1, card(''), []), '3');
  const blocking = card('', { type: 'blocking' });
  assert.equal(offerCueNumber(stepsOf(['1']), 0, blocking, []), '');
  assert.equal(offerCueNumber([], -1, blocking, [{ key: 'stage', prefix: 'FLY' }]), '1');
});

test('cues added anywhere, one after another, stay in order and distinct', () => {
  const property = fc.property(fc.array(fc.nat(), { maxLength: 10 }), (places) => {
    const numbers = ['1', '2'];
    for (const place of places) {
      const at = place % (numbers.length + 1);
      numbers.splice(at, 0, numberBetween(numbers.slice(0, at), numbers.slice(at)));
    }
    assert.ok(numbers.every((number, at) => Number(number) > Number(numbers[at - 1] ?? 0)));
    assert.deepEqual(flagsOf(numbers), {});
  });
  fc.assert(property, { seed: 4 });
});

test('only the stray number is flagged, and both of a pair', () => {
  assert.deepEqual(flagsOf(['4', '50', '6', '7']), { 1: 'outOfOrder' });
  assert.deepEqual(flagsOf(['1', '12a', 'LX 12A']), { 1: 'duplicate', 2: 'duplicate' });
});

test('point cues may count as decimals or as 10.9, 10.10, and other series are no clash', () => {
  assert.deepEqual(flagsOf(['10.1', '10.15', '10.2', '12', '12A', 'Bows']), {});
  assert.deepEqual(flagsOf(['10.1', '10.9', '10.10', '11']), {});
  const others = [{ type: 'preset' }, { type: 'blocking' }, { isCut: true }];
  assert.deepEqual(flagsOf(['1', ...others.map((fields) => card('1', fields))]), {});
});

test('a number that carries its own label is not labelled twice, and is found either way', () => {
  assert.deepEqual(
    ['LFX4', 'Q4', ''].map((number) => cueLabel(card(number), [])),
    ['LFX4', 'LX Q4', 'LX']
  );
  assert.ok(['lfx4', 'LX 4', '4'].every((query) => namesCue(query, card('LFX4'), [])));
});
