import { createContext } from 'react';

/** True inside a screen that iOS presents as a page sheet, which starts below the status bar. */
export const PageSheetContext = createContext(false);
