import { STARTING_DEPARTMENTS } from '@wingcall/rules/departments.js';
import { groupBy } from '@wingcall/rules/collections.js';
import { compareCues } from '@wingcall/rules/cues/compare.js';
import { planImport } from '@wingcall/rules/cues/planImport.js';
import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import { outlineRunsheet } from '@wingcall/rules/runsheets/outline.js';
import ExcelJS from 'exceljs';
import { uploadForm } from './uploads.js';

/** An .xlsx file from rows by worksheet name. A cell is a value, or `[value, numberFormat]`. */
export async function workbookOf(rowsByName, adjust) {
  const workbook = new ExcelJS.Workbook();
  for (const [name, rows] of Object.entries(rowsByName)) {
    const worksheet = workbook.addWorksheet(name);
    rows.forEach((cells, row) =>
      cells.forEach((cell, column) => {
        const [value, numFmt] = [cell].flat();
        Object.assign(worksheet.getCell(row + 1, column + 1), { value, numFmt });
      })
    );
  }
  adjust?.(workbook);
  return workbook.xlsx.writeBuffer();
}

/** Imports into one runsheet over HTTP, step for step as the app does. */
export function cueDesk({ admin, at }, runsheetId) {
  const path = `${at}/runsheets/${runsheetId}`;
  const departments = STARTING_DEPARTMENTS;

  const desk = {
    path,
    read: (bytes, fields) =>
      admin.call('POST', `${at}/cue-sheets/read`, uploadForm({ name: 'cues', bytes, ...fields })),

    async outline() {
      const beats = await admin.get(`${at}/beats?runsheetId=${runsheetId}`);
      return outlineRunsheet(
        beats,
        groupBy(await admin.get(`${at}/cards`), ({ beatId }) => beatId)
      );
    },

    /** Each beat as its cues' labels, or its title if it has none. */
    plot: async () =>
      (await desk.outline()).steps.map(
        ({ beat, cards }) =>
          cards.map((card) => cueLabel(card, departments)).join(' + ') || beat.title
      ),

    /** `choose(comparison)` replaces parts of the usual choice: all that is new or changed. */
    async plan(bytes, choose) {
      const outline = await desk.outline();
      const comparison = compareCues((await desk.read(bytes)).body, outline, departments);
      const chosen = { ...comparison, missing: [], ...choose?.(comparison) };
      return { comparison, body: planImport(comparison, chosen, { ...outline, departments }) };
    },

    async import(bytes, choose) {
      const { comparison, body } = await desk.plan(bytes, choose);
      await admin.post(`${path}/import`, body);
      return comparison;
    },
  };
  return desk;
}
