import { z } from 'zod';
import { pick } from '../collections.js';
import { Refusal } from '../errors.js';
import { email, line } from '../schemas.js';
import { deviceName, platform } from '../signIn.js';
import { MINUTE_MS, secondsUntil } from '../time.js';
import { isTimeZone } from '../zones.js';

export const APPROVAL = {
  lifeMs: 2 * MINUTE_MS,
  /** An approval given in the last second must still be collectable. */
  collectionGraceMs: MINUTE_MS,
  requestsPerWindow: 5,
  windowMs: 10 * MINUTE_MS,
  choices: 3,
};

export const approvalRequest = z.object({
  email,
  newDeviceName: deviceName,
  platform,
  timeZone: line().default(''),
});

export const approvalDecision = z.object({
  approved: z.boolean('This must be true or false.'),
  number: z.int('This must be a whole number.').optional(),
});

const msOf = (instant) => new Date(instant).getTime();

/** "America/New_York" is "New York". A zone that names no place, such as UTC, is null. */
export function placeOfZone(zone) {
  const namesPlace = zone.includes('/') && !/^etc\//i.test(zone) && isTimeZone(zone);
  return namesPlace ? zone.split('/').at(-1).replaceAll('_', ' ') : null;
}

function refuseRepeats(earlier, now) {
  const freedAt = earlier
    .map(({ requestedAt }) => msOf(requestedAt) + APPROVAL.windowMs)
    .filter((time) => time > now);
  if (freedAt.length < APPROVAL.requestsPerWindow) return;
  throw new Refusal('too_fast', {
    message: `You can ask for approval ${APPROVAL.requestsPerWindow} times in ${APPROVAL.windowMs / MINUTE_MS} minutes. Wait, or sign in with a code.`,
    retryAfterSec: secondsUntil(Math.min(...freedAt), now),
  });
}

/** A new request. `earlier` are the address's other requests; `randomInt(n)` is below n. */
export function openApproval(request, { earlier, networkAddress, randomInt, now }) {
  refuseRepeats(earlier, now);
  const numbers = new Set();
  while (numbers.size < APPROVAL.choices) numbers.add(10 + randomInt(90));
  const choices = [...numbers];
  return {
    ...pick(request, ['newDeviceName', 'platform']),
    networkAddress,
    place: placeOfZone(request.timeZone),
    choices,
    number: choices[randomInt(choices.length)],
    status: 'pending',
    isCollected: false,
    requestedAt: new Date(now).toISOString(),
    expiresAt: new Date(now + APPROVAL.lifeMs).toISOString(),
  };
}

/** Expiry is never stored: it follows from the time. */
export const approvalStatus = ({ status, expiresAt }, now) =>
  status === 'pending' && now >= msOf(expiresAt) ? 'expired' : status;

/** The `status` to store. A wrong number denies, so its refusal is returned and not thrown. */
export function decideApproval(approval, { approved, number = approval.number }, device, now) {
  if (approved && !device.trusted) throw new Refusal('untrusted_device');
  const standing = approvalStatus(approval, now);
  if (standing === 'expired') throw new Refusal('approval_expired');

  const isWrongNumber = approved && number !== approval.number;
  const status = approved && !isWrongNumber ? 'approved' : 'denied';
  if (standing !== 'pending' && standing !== status) throw new Refusal('already_decided');
  return { status, refusal: isWrongNumber ? new Refusal('wrong_number') : undefined };
}

/** What a poll by the new device finds, and whether this is the poll that signs it in. */
export function pollApproval(approval, now) {
  const status = approvalStatus(approval, now);
  if (status !== 'approved' || approval.isCollected) return { status, signsIn: false };
  const signsIn = now < msOf(approval.expiresAt) + APPROVAL.collectionGraceMs;
  return { status: signsIn ? status : 'expired', signsIn };
}

export const forNewDevice = (approval) => pick(approval, ['id', 'status', 'expiresAt', 'number']);

/** The approver gets the choices, and must read the right one off the new device. */
export const forApprover = (approval, now) => ({
  ...pick(approval, ['id', 'userId', 'newDeviceName', 'platform', 'networkAddress', 'place']),
  ...pick(approval, ['choices', 'requestedAt', 'expiresAt']),
  status: approvalStatus(approval, now),
});
