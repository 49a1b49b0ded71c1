import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const EVERY_TABLE = `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
  WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`;

export async function storedFiles({ storageDir }) {
  const entries = await readdir(storageDir, { recursive: true, withFileTypes: true });
  return entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Names every table, in any schema, and every stored file that holds a word, in any case. */
export async function searchSite(server, word) {
  const { sql } = server.context.database;
  const wanted = word.toLowerCase();
  const places = [];
  for (const { name } of await sql(EVERY_TABLE)) {
    const matching = `SELECT 1 FROM ${name} whole WHERE strpos(lower(whole::text), $1) > 0`;
    if ((await sql(matching, [wanted])).length > 0) places.push(name);
  }
  for (const file of await storedFiles(server))
    if ((await readFile(file, 'latin1')).toLowerCase().includes(wanted))
      places.push('a stored file');
  return places;
}
