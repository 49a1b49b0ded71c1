import { createContext } from 'react';

/** The id of the production on screen. Beneath it, that production's rows are loaded. */
export const ProductionContext = createContext(null);
