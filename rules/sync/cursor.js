export const formatCursor = ({ epoch, seq }) => `${epoch}.${seq}`;

/** Returns `{ epoch, seq }`, or null for anything that is not a cursor. */
export function parseCursor(cursor) {
  const [, epoch, seq] = /^(\w+)\.(\d{1,9})$/.exec(cursor ?? '') ?? [];
  return epoch ? { epoch, seq: Number(seq) } : null;
}

/** Whether a replica at `cursor` already holds the change at `target`. */
export function hasReached(cursor, target) {
  const [held, wanted] = [parseCursor(cursor), parseCursor(target)];
  return Boolean(held) && held.epoch === wanted?.epoch && held.seq >= wanted.seq;
}
