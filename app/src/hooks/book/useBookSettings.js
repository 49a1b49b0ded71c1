import { NO_FILTER } from '@wingcall/rules/book/marks.js';
import { useCallback } from 'react';
import { useWindowDimensions } from 'react-native';
import { SIZE, TYPE } from '../../constants/tokens.js';
import { NO_ROWS } from '../../utils/tableViews.js';
import { useDraft, usePreference } from '../useKept.js';
import { useIsCramped, useLayout } from '../useLayout.js';
import { useRows } from '../useProduction.js';

export const TEXT_SIZES = [15, 17, 20, 24, 28];
const WIDE_TEXT_SIZE = 20;
const WIDEST_MARGIN = 0.4;

export const useTextSize = () =>
  usePreference('book:textSize', useLayout().isWide ? WIDE_TEXT_SIZE : TYPE.script.fontSize);

/**
 * Gives the width of the margin beside a row. It grows with the phone's text size, but leaves most
 * of the screen to the script: under large text, all of it beside a speech that has no marks.
 */
export function useMarginWidth(usual, widthBeside = 0) {
  const { width: whole, fontScale } = useWindowDimensions();
  const width = whole - widthBeside;
  const givesWay = useIsCramped() && width < SIZE.wide;
  const marginWidth = Math.min(usual * fontScale, width * WIDEST_MARGIN);
  return useCallback(
    (row) => (givesWay && row.starting.length === 0 ? 0 : marginWidth),
    [givesWay, marginWidth]
  );
}

export const useMarkFilter = () => useDraft('book:filter', NO_FILTER);
export const useMyCharacters = () => useDraft('book:characters', NO_ROWS);

/** The id of the runsheet whose cues stand in the margin, if there is any runsheet. */
export function useMarginRunsheet() {
  const runsheets = useRows('runsheets');
  const [chosenId, choose] = useDraft('book:runsheet');
  return [(runsheets.find(({ id }) => id === chosenId) ?? runsheets[0])?.id, choose];
}
