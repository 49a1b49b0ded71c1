import { z } from 'zod';
import { Refusal } from './errors.js';
import { LIMITS } from './limits.js';
import { email, line, withoutSpaces } from './schemas.js';
import { DAY_MS, MINUTE_MS, secondsUntil } from './time.js';

export const SIGN_IN = {
  codeDigits: 6,
  codeLifeMs: 10 * MINUTE_MS,
  resendAfterMs: 30_000,
  attempts: 5,
  attemptsPerDay: 30,
  lockoutMs: 15 * MINUTE_MS,
};

const NOT_A_CODE = 'Enter the 6 digits from the email.';

export const oneTimeCode = z
  .string(NOT_A_CODE)
  .overwrite(withoutSpaces)
  .regex(/^\d{6}$/, NOT_A_CODE);
export const platform = z.enum(['ios', 'android', 'web']).default('web');
export const deviceName = line(LIMITS.nameChars)
  .optional()
  .transform((name) => name || 'Unnamed device');
export const codeRequest = z.object({ email });
export const codeAnswer = z.object({ email, code: oneTimeCode, deviceName, platform });

/** `randomInt(n)` must be a secure source of whole numbers below n. */
export const newCode = (randomInt) =>
  String(randomInt(10 ** SIGN_IN.codeDigits)).padStart(SIGN_IN.codeDigits, '0');

/** What is remembered about an address. Times are epoch milliseconds. */
export const NO_CHALLENGE = {
  codeHash: null,
  sentAt: 0,
  wrongInARow: 0,
  wrongTimes: [],
  lockedUntil: 0,
};

const lockout = ({ lockedUntil }, now) =>
  new Refusal('locked_out', { retryAfterSec: secondsUntil(lockedUntil, now) });

/** The challenge after a new code is sent. Wrong attempts carry over. */
export function issueCode(challenge, codeHash, now) {
  if (challenge.lockedUntil > now) throw lockout(challenge, now);
  const resendAt = challenge.sentAt + SIGN_IN.resendAfterMs;
  if (resendAt > now) {
    throw new Refusal('code_just_sent', { retryAfterSec: secondsUntil(resendAt, now) });
  }
  return { ...challenge, codeHash, sentAt: now };
}

/** Judges an attempt. The refusal is returned, not thrown, because the count must still be saved. */
export function attemptCode(challenge, codeHash, now) {
  if (challenge.lockedUntil > now) return { challenge, refusal: lockout(challenge, now) };
  if (challenge.codeHash === codeHash && now < challenge.sentAt + SIGN_IN.codeLifeMs) {
    return { challenge: { ...NO_CHALLENGE, wrongTimes: challenge.wrongTimes } };
  }

  const wrongTimes = [...challenge.wrongTimes.filter((time) => time > now - DAY_MS), now];
  const wrongInARow = challenge.wrongInARow + 1;
  const leftToday = SIGN_IN.attemptsPerDay - wrongTimes.length;
  const attemptsLeft = Math.min(SIGN_IN.attempts - wrongInARow, leftToday);
  if (attemptsLeft > 0) {
    return {
      challenge: { ...challenge, wrongInARow, wrongTimes },
      refusal: new Refusal('wrong_code', { attemptsLeft }),
    };
  }

  const lockedUntil = Math.max(now + SIGN_IN.lockoutMs, leftToday > 0 ? 0 : wrongTimes[0] + DAY_MS);
  const locked = { ...NO_CHALLENGE, wrongTimes, lockedUntil };
  return { challenge: locked, refusal: lockout(locked, now) };
}
