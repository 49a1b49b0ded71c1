import { outlineRunsheet } from '@wingcall/rules/runsheets/outline.js';
import { memoByIdentity } from '../utils/tableViews.js';
import { useRowsBy, useRowsWhere } from './useProduction.js';

const outlinesFor = memoByIdentity((cardsByBeat) =>
  memoByIdentity((beats) => outlineRunsheet(beats, cardsByBeat))
);

/** A runsheet in show order, worked out once for every screen that shows it. */
export const useOutline = (runsheetId) =>
  outlinesFor(useRowsBy('cards', 'beatId'))(useRowsWhere('beats', 'runsheetId', runsheetId));
