import { applyChanges, EMPTY_REPLICA } from '@wingcall/rules/sync/replica.js';

const PART_CHARS = 250_000;
const LONGEST_JOURNAL = 200;

const numbered = (prefix, count) =>
  Array.from({ length: count }, (_, index) => `${prefix}/${index}`);

function splitIntoParts(tables) {
  const parts = [];
  for (const [kind, table] of Object.entries(tables)) {
    let chars = Infinity;
    for (const row of table.values()) {
      if (chars > PART_CHARS) {
        parts.push({ kind, rows: [] });
        chars = 0;
      }
      parts.at(-1).rows.push(row);
      chars += JSON.stringify(row).length;
    }
  }
  return parts;
}

/**
 * One production on disk: a snapshot in small parts, then a journal of the changes since, so that
 * an edit writes only itself. `head` names what is whole, and is always written last.
 */
export function createReplicaCache(storage) {
  let head = null;
  let generation = 0;
  let writing = Promise.resolve();

  const keysOf = (state) => [
    ...numbered(`${state.generation}/part`, state.partCount),
    ...numbered(`${state.generation}/journal`, state.journalCount),
  ];

  async function writeSnapshot({ tables, vacated, cursor }) {
    const parts = splitIntoParts(tables);
    const next = {
      generation: ++generation,
      partCount: parts.length,
      journalCount: 0,
      vacated,
      cursor,
    };
    const keys = keysOf(next);
    await storage.setMany([...parts.map((part, index) => [keys[index], part]), ['head', next]]);
    head = next;
    await storage.remove(
      ...(await storage.keys()).filter((key) => key !== 'head' && !keys.includes(key))
    );
  }

  async function append(changes) {
    const key = `${head.generation}/journal/${head.journalCount}`;
    head = { ...head, journalCount: head.journalCount + 1 };
    await storage.setMany([
      [key, changes],
      ['head', head],
    ]);
  }

  return {
    async read() {
      const stored = await storage.get('head');
      const values = stored && (await storage.getMany(keysOf(stored)));
      generation = stored?.generation ?? 0;
      if (!stored || values.includes(null)) return EMPTY_REPLICA;
      head = stored;
      const rows = {};
      for (const part of values.slice(0, head.partCount))
        rows[part.kind] = (rows[part.kind] ?? []).concat(part.rows);
      const snapshot = { cursor: head.cursor, vacated: head.vacated, rows };
      return [snapshot, ...values.slice(head.partCount)].reduce(applyChanges, EMPTY_REPLICA);
    },

    /** Saves the changes that produced this replica. After a failure the next save starts afresh. */
    save(changes, replica) {
      const saved = writing.then(() => {
        const fits =
          head?.journalCount < LONGEST_JOURNAL &&
          !changes.reset &&
          JSON.stringify(changes).length < PART_CHARS;
        return fits ? append(changes) : writeSnapshot(replica);
      });
      writing = saved.catch(() => (head = null));
      return saved;
    },

    erase: () => writing.then(storage.clear),
  };
}
