import { mapValues } from '@wingcall/rules/collections.js';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from '../constants/tokens.js';
import { memoByIdentity } from '../utils/tableViews.js';

export const PaletteContext = createContext(PALETTES.house);

export const usePalette = () => use(PaletteContext);

/** Makes a hook for a style sheet that follows the active palette. */
export function createStyles(describe) {
  const sheetFor = memoByIdentity((palette) => StyleSheet.create(describe(palette)));
  return function useStyles() {
    return sheetFor(usePalette());
  };
}

/** The same, with a style for each tone. A browser works out an inline style at every render. */
export const createToneStyles = (describe) =>
  createStyles((palette) => mapValues(palette, describe));
