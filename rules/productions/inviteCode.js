import { z } from 'zod';

/** Without 0, 1, I, L and O, which are misread from a call board. */
export const INVITE_ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
export const INVITE_LENGTH = 8;

const NOT_A_CODE = 'An invite code has 8 letters and digits.';

export const inviteCode = z
  .string(NOT_A_CODE)
  .overwrite((typed) => typed.split('/').at(-1).replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{8}$/, NOT_A_CODE);
