import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { scales, schemes } from './tokens.js';

const forPaper = (dark, { colors, tones }) => ({
  dark,
  mode: 'exact',
  roundness: scales.radius.control,
  colors: {
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: tones.blue.tint,
    onPrimaryContainer: tones.blue.text,
    secondary: colors.primary,
    secondaryContainer: tones.blue.tint,
    onSecondaryContainer: tones.blue.text,
    tertiary: colors.gold,
    tertiaryContainer: tones.amber.tint,
    onTertiaryContainer: tones.amber.text,
    background: colors.card,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: tones.grey.tint,
    onSurfaceVariant: colors.quiet,
    outline: colors.outline,
    outlineVariant: colors.border,
    error: colors.danger,
    backdrop: colors.scrim,
    surfaceDisabled: tones.grey.tint,
    onSurfaceDisabled: colors.outline,
    elevation: Object.fromEntries(
      [0, 1, 2, 3, 4, 5].map((level) => [`level${level}`, level ? colors.card : 'transparent']),
    ),
  },
});

const forNavigation = (base, { colors }) => ({
  ...base,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.header,
    text: colors.text,
    border: colors.header,
    notification: colors.gold,
  },
});

export const libraryThemes = {
  light: {
    paper: forPaper(false, schemes.light),
    navigation: forNavigation(DefaultTheme, schemes.light),
  },
  dark: {
    paper: forPaper(true, schemes.dark),
    navigation: forNavigation(DarkTheme, schemes.dark),
  },
};
