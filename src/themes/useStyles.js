import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { scales, schemes } from './tokens.js';

const prepare = (scheme) => ({ theme: { ...scales, ...scheme }, sheets: new WeakMap() });
const light = prepare(schemes.light);
const dark = prepare(schemes.dark);
const noStyles = () => ({});

/** The current tokens, and a `.styles.js` function's sheet, built once a theme. */
export const useStyles = (stylesFor = noStyles) => {
  const { theme, sheets } = useTheme().dark ? dark : light;
  if (!sheets.has(stylesFor)) sheets.set(stylesFor, StyleSheet.create(stylesFor(theme)));
  return { styles: sheets.get(stylesFor), theme };
};
