import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { describe, it } from 'node:test';
import {
  decideApproval,
  openApproval,
  placeOfZone,
  pollApproval,
} from '../../rules/account/approvals.js';
import { deletionDate } from '../../rules/account/deletion.js';
import { mergeNotificationSettings } from '../../rules/account/profile.js';

const NOW = Date.UTC(2027, 0, 4);
const open = () => openApproval({ timeZone: '' }, { earlier: [], randomInt, now: NOW });

describe('approvals', () => {
  it('names a place only for a real zone that has one', () => {
    assert.equal(placeOfZone('America/Argentina/Buenos_Aires'), 'Buenos Aires');
    for (const zone of ['', 'UTC', 'Etc/GMT+5', '+01:00', 'Your/Own_kitchen'])
      assert.equal(placeOfZone(zone), null);
  });

  it('puts the right number in any of the three places', () => {
    const approvals = Array.from({ length: 300 }, open);
    const places = approvals.map(({ choices, number }) => choices.indexOf(number));
    assert.deepEqual(new Set(places), new Set([0, 1, 2]));
    for (const { choices } of approvals)
      assert.match([...new Set(choices)].join(), /^\d\d,\d\d,\d\d$/);
  });

  it('takes a repeated decision, since its answer may have been lost', () => {
    const approved = { ...open(), status: 'approved' };
    assert.equal(
      decideApproval(approved, { approved: true }, { trusted: true }, NOW).status,
      'approved'
    );
  });

  it('lets an approval given in the last second be collected', () => {
    assert.ok(pollApproval({ ...open(), status: 'approved' }, NOW + 121_000).signsIn);
  });
});

describe('an account', () => {
  it('is deleted 14 days after asking', () => {
    assert.equal(
      deletionDate({ deletionRequestedAt: '2027-03-20T18:00:00Z' }),
      '2027-04-03T18:00:00.000Z'
    );
    assert.equal(deletionDate({ deletionRequestedAt: null }), null);
  });

  it('keeps the notification switches that a patch does not name', () => {
    const settings = { notes: { push: false }, chat: { push: false } };
    assert.deepEqual(mergeNotificationSettings(settings, { notes: { email: false } }), {
      notes: { push: false, email: false },
      chat: { push: false },
    });
  });
});
