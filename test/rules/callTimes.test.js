import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  blankCallForm,
  callForm,
  callToForm,
  formToCall,
  formToCalls,
  newCallForm,
  reviseCall,
} from '../../rules/company/callForm.js';
import { isCalled, newsFor, outlookFor, overlapsOf } from '../../rules/company/calls.js';
import { callStart, callWhen, movedLabel } from '../../rules/company/callWording.js';
import { callTimes } from '../../rules/company/resources.js';
import { formatDuration } from '../../rules/time.js';
import { addDays, dateInZone, timeInZone, zoneNameIfForeign } from '../../rules/zones.js';

const LONDON = 'Europe/London';
const ZONES = [LONDON, 'America/New_York', 'Australia/Lord_Howe', 'Asia/Kathmandu', 'UTC'];

const form = (date, values) => ({
  ...blankCallForm(date),
  title: 'Run',
  wholeCompany: true,
  ...values,
});
const call = (id, time, endTime = '', values) =>
  callTimes.build({ id, ...formToCall(form('2027-06-10', { time, endTime }), LONDON), ...values });

const actor = { userId: 'actor', role: 'cast', departments: ['cast'] };
const operator = { userId: 'operator', role: 'crew', departments: ['sound', 'video'] };

describe('times', () => {
  it('files curtain up 23:30, down 00:45 under the first date, as 1:15:00', () => {
    const { at, endsAt } = call('late', '23:30', '00:45');
    assert.equal(formatDuration((Date.parse(endsAt) - Date.parse(at)) / 1000), '1:15:00');
    assert.equal(callWhen({ at, endsAt }, LONDON), 'Thu 10 Jun 2027, 23:30–00:45');
  });

  it('reads 18:55 in London on a phone in New York, and names the zone only there', () => {
    const { at } = call('half', '18:55');
    assert.equal(at, '2027-06-10T17:55:00.000Z');
    assert.equal(timeInZone(at, LONDON), '18:55');
    assert.equal(zoneNameIfForeign(at, LONDON, 'America/New_York'), 'London time');
    assert.equal(zoneNameIfForeign(at, LONDON, 'Europe/Dublin'), '');
  });

  it('keeps a weekly 10:00 call at 10:00 across the clock change', () => {
    const weekly = formToCalls(form('2027-03-20', { repeats: true, until: '2027-04-09' }), LONDON);
    assert.deepEqual(
      weekly.map(({ at }) => at),
      ['2027-03-20T10:00:00.000Z', '2027-03-27T10:00:00.000Z', '2027-04-03T09:00:00.000Z']
    );
  });

  it('moves a time that the clocks skip forward', () => {
    const { at } = formToCall(form('2027-03-28', { time: '01:30' }), LONDON);
    assert.equal(timeInZone(at, LONDON), '02:30');
  });

  it('gives back the hours that were typed, every week, in any zone', () => {
    const two = (number) => String(number).padStart(2, '0');
    const time = fc
      .tuple(fc.integer({ min: 3, max: 23 }), fc.integer({ min: 0, max: 59 }))
      .map((parts) => parts.map(two).join(':'));
    const date = fc.nat(1500).map((days) => addDays('2026-01-01', days));
    const holds = (first, start, end, zone) => {
      const typed = form(first, {
        time: start,
        endTime: end,
        repeats: true,
        until: addDays(first, 200),
      });
      formToCalls(typed, zone).forEach((made, week) => {
        const back = callToForm(made, zone);
        assert.deepEqual(
          [back.date, back.time, back.endTime],
          [addDays(first, week * 7), start, end]
        );
        assert.ok(made.endsAt > made.at);
      });
    };
    fc.assert(fc.property(date, time, time, fc.constantFrom(...ZONES), holds), {
      seed: 7,
      numRuns: 30,
    });
  });

  it('says Today by the venue’s calendar', () => {
    const justAfterMidnight = Date.parse('2027-06-09T23:10:00Z');
    assert.equal(callStart(call('a', '18:00'), LONDON, justAfterMidnight), 'Today, 18:00');
    assert.equal(
      callStart(call('a', '18:00'), LONDON, Date.parse('2026-12-01')),
      'Thu 10 Jun 2027, 18:00'
    );
  });
});

describe('the call form', () => {
  const problemsOf = (values) =>
    callForm.safeParse(form('2027-06-10', values)).error?.issues.map(({ path }) => path[0]);

  it('names the field that is wrong', () => {
    assert.equal(problemsOf({}), undefined);
    assert.deepEqual(problemsOf({ wholeCompany: false }), ['recipients']);
    assert.deepEqual(problemsOf({ endTime: '10:00' }), ['endTime']);
    assert.deepEqual(problemsOf({ time: '' }), ['time']);
    for (const until of ['', '2027-06-16', '2029-01-01'])
      assert.deepEqual(problemsOf({ repeats: true, until }), ['until']);
  });

  it('asks again who is called, if the only department chosen has been removed', () => {
    const recipients = { userIds: [], departments: ['band'] };
    const typed = form('2027-06-10', { wholeCompany: false, recipients });
    assert.deepEqual(newCallForm([{ key: 'band' }]).parse(typed).recipients, recipients);
    assert.deepEqual(newCallForm([]).safeParse(typed).error.issues[0].path, ['recipients']);
  });

  it('carries only what changed to a later week', () => {
    const opened = form('2027-03-20', { place: 'Studio' });
    const later = formToCall({ ...opened, date: '2027-04-03', place: 'Foyer' }, LONDON);
    const saved = { ...opened, date: '2027-03-21', time: '11:00' };
    const revised = reviseCall(later, { opened, saved }, LONDON);
    assert.deepEqual(
      [dateInZone(revised.at, LONDON), timeInZone(revised.at, LONDON), revised.place],
      ['2027-04-04', '11:00', 'Foyer']
    );
    assert.equal(
      reviseCall(later, { opened, saved: { ...opened, note: 'Boots' } }, LONDON).at,
      undefined
    );
  });
});

describe('calls', () => {
  it('are for named people, departments, roles or everyone', () => {
    const reached = (targets) =>
      [actor, operator].map((member) => isCalled(call('a', '10:00', '', targets), member));
    assert.deepEqual(reached({}), [true, true]);
    assert.deepEqual(reached({ memberIds: ['actor'] }), [true, false]);
    assert.deepEqual(reached({ departments: ['video'] }), [false, true]);
    assert.deepEqual(reached({ roles: ['cast'] }), [true, false]);
  });

  it('overlap only when one person is needed at both', () => {
    const morning = call('morning', '10:00', '13:00', { roles: ['cast'] });
    const calls = [
      morning,
      call('before', '09:00', '10:00'),
      call('after', '13:00'),
      call('fitting', '12:30'),
      call('focus', '10:00', '13:00', { roles: ['crew'] }),
      call('dropped', '11:00', '12:00', { isCancelled: true }),
    ];
    assert.deepEqual(overlapsOf(morning, calls, [actor, operator]), [
      { other: calls[3], people: [actor] },
    ]);
  });

  it('stay next for a quarter of an hour, and a cancelled one is passed over', () => {
    const calls = [
      call('first', '10:00'),
      call('off', '11:00', '', { isCancelled: true }),
      call('last', '12:00'),
    ];
    const nextAt = (utc) => outlookFor(actor, calls, Date.parse(`2027-06-10T${utc}Z`)).next?.id;
    assert.deepEqual(['09:14', '09:16', '11:16'].map(nextAt), ['first', 'last', undefined]);
  });

  it('tell a person what happened to them', () => {
    const was = call('a', '18:30');
    const kindOf = (now) => newsFor(actor, was, now)?.kind;
    assert.equal(newsFor(actor, null, was).kind, 'new');
    assert.equal(kindOf(call('a', '18:00')), 'changed');
    assert.equal(kindOf({ ...was, roles: ['crew'] }), 'released');
    assert.equal(kindOf({ ...was, isCancelled: true }), 'cancelled');
    assert.equal(kindOf(null), 'cancelled');
    assert.equal(kindOf({ ...was, roles: ['cast'] }), undefined);
  });

  it('say where they moved from', () => {
    const labelOf = (previous) => movedLabel(call('a', '18:00', '', { previous }), LONDON);
    assert.equal(labelOf({ at: '2027-06-10T17:30:00.000Z' }), 'Moved from 18:30');
    assert.equal(labelOf({ at: '2027-06-11T17:00:00.000Z' }), 'Moved from Fri 11 Jun');
    assert.equal(labelOf({ place: 'Foyer' }), 'New place');
    assert.equal(
      labelOf({ at: '2027-06-10T17:30:00.000Z', place: 'Foyer' }),
      'Moved from 18:30, new place'
    );
    assert.equal(labelOf({}), '');
  });
});
