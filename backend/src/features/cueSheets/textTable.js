import { Refusal } from '@wingcall/rules/errors.js';
import { cleanText } from '@wingcall/rules/schemas.js';
import Papa from 'papaparse';

const DELIMITERS = ['\t', ';', ',', '|'];
// Excel reads a first line of "sep=;" as an instruction, and does not count it as a row.
const OPTIONS = { newline: '\n', comments: 'sep=' };

function decode(bytes) {
  try {
    return cleanText(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch {
    throw new Refusal('unreadable', {
      message: 'That file is not UTF-8 text or an .xlsx workbook. Save it as “CSV UTF-8” or .xlsx.',
    });
  }
}

/** The one that splits the most rows. Papa's own guess is thrown by a title above the header. */
function delimiterOf(text) {
  const counts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text, {
      ...OPTIONS,
      delimiter,
      preview: 200,
      skipEmptyLines: true,
    });
    const split = data.filter((cells) => cells.length > 1).length;
    if (split < data.length / 3) return 0;
    // Commas also turn up in prose, so they must win clearly.
    return delimiter === ',' ? split * 0.6 : split;
  });
  return DELIMITERS[counts.indexOf(Math.max(...counts))];
}

/** Spreadsheets put a cell on the clipboard without escaping the quotation marks in it. */
const withPastedQuotesEscaped = (text) =>
  text.replace(/(?<=^|\t)(?:"(?=\t|$)|"[^"\t\n]*"[^"\t\n][^\t\n]*)/gm, (cell) =>
    Papa.unparse([[cell]], { quotes: true })
  );

/** CSV, TSV or pasted rows as one worksheet. */
export function textTable(bytes) {
  const text = decode(bytes);
  const delimiter = delimiterOf(text);
  const source = delimiter === '\t' ? withPastedQuotesEscaped(text) : text;
  const { data, errors } = Papa.parse(source, { ...OPTIONS, delimiter });
  if (errors.length > 0) {
    const row = errors[0].row + 1;
    throw new Refusal('unreadable', {
      message: `Row ${row} has a quotation mark that is not closed properly. Correct it and try again.`,
      row,
    });
  }
  return { name: '', rows: data.map((cells, index) => ({ number: index + 1, cells })) };
}
