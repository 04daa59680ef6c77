import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { mapValues } from '#domain/values';
import { scales, schemes } from './tokens.js';

const forPaper = (base, { colors, tones }) => ({
  ...base,
  roundness: scales.radius.control,
  colors: {
    ...base.colors,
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
    elevation: mapValues(base.colors.elevation, (color, level) =>
      level === 'level0' ? color : colors.card,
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
    paper: forPaper(MD3LightTheme, schemes.light),
    navigation: forNavigation(DefaultTheme, schemes.light),
  },
  dark: {
    paper: forPaper(MD3DarkTheme, schemes.dark),
    navigation: forNavigation(DarkTheme, schemes.dark),
  },
};
