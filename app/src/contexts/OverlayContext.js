import { createContext } from 'react';

/** What a screen keeps in sight while a sheet is open: a `dock` beneath it, and a `cover` over it. */
export const OverlayContext = createContext({});

/** False while a field that took the focus would get no keyboard. */
export const MayFocusContext = createContext(true);

/** Takes the height of the header in front, so that a toast can keep clear of it. */
export const HeaderEdgeContext = createContext(null);

/** Asks the scrolling body around a focused field to bring it into sight. */
export const RevealFieldContext = createContext(null);
