import { Refusal } from '@wingcall/rules/errors.js';
import { MB } from '@wingcall/rules/limits.js';
import { UniqueConstraintError } from 'sequelize';

/** What to tell a client about any error. Unexpected ones are logged and not described. */
export function toRefusal(error, logger) {
  if (error instanceof Refusal) return error;
  if (error instanceof UniqueConstraintError) return new Refusal('already_exists');
  if (error.type === 'entity.too.large') {
    return new Refusal('too_large', {
      message: `This request is limited to ${error.limit / MB} MB.`,
    });
  }
  if (error.status >= 400 && error.status < 500) {
    return new Refusal('invalid', {
      message: 'The request could not be read.',
      status: error.status,
    });
  }
  logger.error({ err: error }, 'Unexpected failure');
  return new Refusal('server_error');
}
