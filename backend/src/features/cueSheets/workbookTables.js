import { DITTO } from '@wingcall/rules/cues/reading/cells.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { MB } from '@wingcall/rules/limits.js';
import { cleanText } from '@wingcall/rules/schemas.js';
import { DAY_MS } from '@wingcall/rules/time.js';
import ExcelJS from 'exceljs';
import { format, isDateFormat } from 'numfmt';
import { checkUnpackedSize } from '../../services/isolation/checkUnpackedSize.js';

const UNPACKED_BYTES = 60 * MB;
const SERIAL_OF_1970 = 25_569;
const DAYS_FROM_1900_TO_1904 = 1462;

/** A formula's result, a link's words, or rich text without its styles. */
function plainValue(value) {
  if (value === null || typeof value !== 'object' || value instanceof Date) return value ?? '';
  if (value.richText) return value.richText.map(({ text }) => text).join('');
  return plainValue(value.result ?? value.text ?? value.error ?? null);
}

function readRow(source, serialOf1970) {
  const row = { number: source.number, cells: [], days: {}, struck: [] };
  source.eachCell((cell, position) => {
    const column = position - 1;
    if (cell.master !== cell) {
      row.cells[column] = cell.master.col === cell.col && cell.master.value ? DITTO : '';
      return;
    }
    const stored = plainValue(cell.value);
    const value = stored instanceof Date ? stored.getTime() / DAY_MS + serialOf1970 : stored;
    const pattern = cell.numFmt || 'General';
    const isNumber = typeof value === 'number';
    // Only the cell's format tells 10.10 from 10.1, and 007 from 7.
    row.cells[column] = cleanText(
      isNumber ? format(pattern, value, { throws: false }) : `${value}`
    );
    if (isNumber && isDateFormat(pattern)) row.days[column] = value;
    if (cell.font?.strike) row.struck.push(column);
  });
  return { ...row, cells: Array.from(row.cells, (cell) => cell ?? '') };
}

/** The visible worksheets of an .xlsx file, with each cell as the spreadsheet shows it. */
export async function workbookTables(bytes) {
  await checkUnpackedSize(bytes, UNPACKED_BYTES);
  const workbook = await new ExcelJS.Workbook().xlsx
    // A dropdown on a whole column would otherwise be expanded to a million cells.
    .load(bytes, { ignoreNodes: ['dataValidations'] })
    .catch(() => null);
  const visible = workbook?.worksheets.filter(({ state }) => !/hidden/i.test(state)) ?? [];
  if (visible.length === 0) {
    throw new Refusal('unreadable', {
      message:
        'That file is not an .xlsx workbook that can be read. Save it again as .xlsx or CSV.',
    });
  }

  const serialOf1970 = SERIAL_OF_1970 - (workbook.properties.date1904 ? DAYS_FROM_1900_TO_1904 : 0);
  return visible.map((worksheet) => {
    const rows = [];
    worksheet.eachRow((row) => rows.push(readRow(row, serialOf1970)));
    return { name: worksheet.name, rows };
  });
}
