import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStyles } from './useStyles.js';

const TABLE_WIDTH = 760;

/** True inside a screen that gives its tables a tablet's whole width. */
export const WideContext = createContext(false);

/** The style that centres content on a tablet, at the width that its screen asks for. */
export const useColumn = () => {
  const { theme } = useStyles();
  return use(WideContext) ? theme.wideColumn : theme.column;
};

/** Whether the window is wide enough, at the user's size of text. */
export const useHasRoomForTable = (needed = TABLE_WIDTH) => {
  const { width, fontScale } = useWindowDimensions();
  return width >= needed * Math.max(fontScale, 1);
};
