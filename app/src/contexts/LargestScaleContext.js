import { createContext } from 'react';

/** The most that the phone's text size may enlarge any text within. */
export const LargestScaleContext = createContext(Infinity);
