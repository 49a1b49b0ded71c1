import pg from 'pg';

const MARK = '/* prepared */ ';
// Each costs memory on every connection, and an UPDATE has a form for each set of columns.
const MOST_NAMES = 400;
const names = new Map();

function nameOf(text) {
  if (!names.has(text) && names.size < MOST_NAMES) names.set(text, `statement-${names.size}`);
  return names.get(text);
}

class PreparingClient extends pg.Client {
  query(text, ...rest) {
    const isMarked = typeof text === 'string' && text.startsWith(MARK);
    return super.query(isMarked ? { name: nameOf(text), text } : text, ...rest);
  }
}

/** Sequelize cannot name a statement, so its `dialectModule` names those that carry the mark. */
export const preparingDriver = { ...pg, Client: PreparingClient };
export const markPrepared = (statement) => MARK + statement;
