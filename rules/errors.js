import { accountErrors } from './account/errors.js';
import { bookErrors } from './book/errors.js';
import { chatErrors } from './chat/errors.js';
import { companyErrors } from './company/errors.js';
import { cueErrors } from './cues/errors.js';
import { fileErrors } from './files/errors.js';
import { reportErrors } from './reports/errors.js';
import { showErrors } from './show/errors.js';

/** Every refusal, as `code: [HTTP status, default message]`. */
const ERRORS = {
  invalid: [400, 'Some of that needs correcting.'],
  wrong_code: [400, 'That code is wrong or has expired.'],
  signed_out: [401, 'Sign in to continue.'],
  forbidden: [403, 'Your role in this production does not allow that.'],
  not_found: [404, 'That is not here, or is not shared with you.'],
  deleted: [404, 'Someone deleted this before your change arrived.'],
  unknown_invite: [404, 'No production has that invite code. Check it with your stage manager.'],
  already_exists: [409, 'That already exists.'],
  archived: [409, 'This production is archived, so it cannot be changed.'],
  last_admin: [409, 'A production needs an admin. Make someone else an admin first.'],
  owner_stays: [409, 'The owner stays an admin until the production is transferred.'],
  too_large: [413, 'That is too large.'],
  over_limit: [422, 'That is over a limit.'],
  unreadable: [422, 'That file could not be read.'],
  locked_out: [429, 'Too many wrong codes. Sign-in by code is locked for now.'],
  code_just_sent: [429, 'A code was sent a moment ago. Check your email, or ask again shortly.'],
  too_fast: [429, 'Too many tries. Wait a moment and try again.'],
  server_error: [500, 'Something went wrong on the server. Try again.'],
  mail_failed: [502, 'The email could not be sent. Check the address and try again.'],
  unreachable: [503, 'The server cannot be reached. Check your connection.'],
  device_full: [507, 'This device has no room to save that. Free some space and try again.'],
  ...accountErrors,
  ...bookErrors,
  ...chatErrors,
  ...companyErrors,
  ...cueErrors,
  ...fileErrors,
  ...reportErrors,
  ...showErrors,
};

/** An error from the catalogue. Its message is fit to show to a person. */
export class Refusal extends Error {
  constructor(code, { message, status, ...details } = {}) {
    const [usualStatus, usualMessage] = ERRORS[code] ?? ERRORS.server_error;
    super(message ?? usualMessage);
    this.code = code;
    this.status = status ?? usualStatus;
    this.details = details;
  }

  /** Whether the same request may succeed later. */
  get isTemporary() {
    return this.status === 429 || this.status >= 500;
  }

  toJSON() {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** Parses with a zod schema, or refuses with a message for each field. */
export function parseOrRefuse(schema, input) {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const fields = {};
  for (const { path, message } of result.error.issues.slice(0, 20)) {
    fields[path.join('.') || 'body'] ??= message;
  }
  const [field, problem] = Object.entries(fields)[0];
  throw new Refusal('invalid', { message: `Check ${field}. ${problem}`, fields });
}

export const refuseField = (field, message) =>
  new Refusal('invalid', { message, fields: { [field]: message } });
