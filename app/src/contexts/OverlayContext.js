import { createContext } from 'react';

/** What a screen keeps in sight while a sheet is open: a `dock` beneath it, and a `cover` over it. */
export const OverlayContext = createContext({});

/** False while a field that took the focus would get no keyboard. */
export const MayFocusContext = createContext(true);
