import { randomInt } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_LENGTH } from '@wingcall/rules/productions/inviteCode.js';

export const newInviteCode = () =>
  Array.from(
    { length: INVITE_LENGTH },
    () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]
  ).join('');

export async function renewInviteCode(change) {
  const production = await change.load('productions', change.productionId);
  return change.update('productions', production, { inviteCode: newInviteCode() });
}
