import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { mapValues } from 'es-toolkit';
import { MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { PALETTES } from './tokens.js';

const recoloured = (bases, colorsFrom) =>
  mapValues(bases, (base, scheme) => ({
    ...base,
    colors: { ...base.colors, ...colorsFrom(PALETTES[scheme]) },
  }));

export const PAPER_THEMES = recoloured({ light: MD3LightTheme, dark: MD3DarkTheme }, (colors) => ({
  primary: colors.accentText,
  background: colors.card,
  surface: colors.card,
  surfaceVariant: colors.line,
  onSurface: colors.text,
  onSurfaceVariant: colors.muted,
  outline: colors.muted,
  error: colors.bad,
  backdrop: colors.scrim,
  elevation: mapValues(MD3LightTheme.colors.elevation, () => colors.card),
}));

export const NAVIGATION_THEMES = recoloured({ light: DefaultTheme, dark: DarkTheme }, (colors) => ({
  primary: colors.accentText,
  background: colors.canvas,
  card: colors.card,
  text: colors.text,
  border: colors.line,
  notification: colors.loss,
}));
