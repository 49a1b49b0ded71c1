import { readCueSheet } from '@wingcall/rules/cues/reading/readCueSheet.js';
import { textTable } from './textTable.js';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04', 'latin1');

/** Runs in a child process. The workbook reader is slow to load, so text files do without it. */
export default async function readFile({ bytes, ...options }) {
  const tables = ZIP_SIGNATURE.equals(bytes.subarray(0, ZIP_SIGNATURE.length))
    ? await (await import('./workbookTables.js')).workbookTables(bytes)
    : [textTable(bytes)];
  return readCueSheet(tables, options);
}
