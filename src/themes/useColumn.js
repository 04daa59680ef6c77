import { createContext, use } from 'react';
import { useStyles } from './useStyles.js';

/** True inside a screen that gives its tables a tablet's whole width. */
export const WideContext = createContext(false);

/** The style that centres content on a tablet, at the width that its screen asks for. */
export const useColumn = () => {
  const { theme } = useStyles();
  return use(WideContext) ? theme.wideColumn : theme.column;
};
