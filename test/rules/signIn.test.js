import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { attemptCode, codeAnswer, issueCode, newCode, NO_CHALLENGE } from '../../rules/signIn.js';
import { DAY_MS, MINUTE_MS } from '../../rules/time.js';

const START = Date.UTC(2027, 0, 4);

/** Plays `{ waitMs, sends }` steps, each a wrong guess, and gives the times of those judged. */
function judgedGuesses(steps) {
  const times = [];
  let challenge = NO_CHALLENGE;
  let now = START;
  for (const { waitMs, sends } of steps) {
    now += waitMs;
    const isLocked = challenge.lockedUntil > now;
    if (sends && !isLocked && now >= challenge.sentAt + 30_000)
      challenge = issueCode(challenge, 'right', now);
    if (isLocked) assert.equal(attemptCode(challenge, 'right', now).refusal.code, 'locked_out');
    else times.push(now);
    ({ challenge } = attemptCode(challenge, 'wrong', now));
  }
  return times;
}

describe('sign-in codes', () => {
  it('keeps leading zeros', () => {
    assert.equal(
      newCode(() => 42),
      '000042'
    );
    assert.equal(
      newCode((below) => below - 1),
      '999999'
    );
  });

  it('reads a pasted code, and names a device that gives no name', () => {
    assert.deepEqual(
      codeAnswer.parse({ email: 'Rosa@Example.com ', code: ' 012 345', deviceName: ' ' }),
      {
        email: 'rosa@example.com',
        code: '012345',
        deviceName: 'Unnamed device',
        platform: 'web',
      }
    );
  });

  it('accepts only the newest code, and none that was never sent', () => {
    const later = START + MINUTE_MS;
    const challenge = issueCode(issueCode(NO_CHALLENGE, 'first', START), 'second', later);
    assert.equal(attemptCode(challenge, 'first', later).refusal.code, 'wrong_code');
    assert.equal(attemptCode(challenge, 'second', later).refusal, undefined);
    assert.equal(attemptCode(NO_CHALLENGE, null, later).refusal.code, 'wrong_code');
  });

  it('judges at most 5 guesses between lockouts and 30 in any day, however they are timed', () => {
    const step = fc.record({
      waitMs: fc.constantFrom(0, 1_000, 31_000, 15 * MINUTE_MS, 60 * MINUTE_MS),
      sends: fc.boolean(),
    });
    const property = fc.property(fc.array(step, { minLength: 150, maxLength: 300 }), (steps) => {
      const times = judgedGuesses(steps);
      assert.ok(times.length >= 30);
      times.forEach((time, index) => {
        if (index >= 30) assert.ok(time - times[index - 30] >= DAY_MS);
        if (index >= 5) assert.ok(time - times[index - 5] >= 15 * MINUTE_MS);
      });
    });
    fc.assert(property, { seed: 9, numRuns: 40 });
  });
});
