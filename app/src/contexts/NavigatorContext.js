import { createContext } from 'react';

/** `{ open, openPath, back, currentRoute }`, for `useNavigator`. */
export const NavigatorContext = createContext(null);

/** True for screens above the tab bar, which keeps clear of the home indicator for them. */
export const InTabsContext = createContext(false);
