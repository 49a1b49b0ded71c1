import pino from 'pino';

// A database error carries its query's values, which may be codes or people's text.
const describeError = ({ name, message, code, stack }) => ({ name, message, code, stack });

export const createLogger = ({ level = 'info', destination } = {}) =>
  pino({ level, base: { pid: process.pid }, serializers: { err: describeError } }, destination);
