import { mapValues } from 'es-toolkit';
import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES } from './tokens.js';

export { RADIUS, SIZE, SPACE, TYPE } from './tokens.js';

export const useScheme = () => (useColorScheme() === 'dark' ? 'dark' : 'light');

export const useColors = () => PALETTES[useScheme()];

/** `StyleSheet.create` for styles that need colours. Returns the hook that picks light or dark. */
export function themedStyles(build) {
  const sheets = mapValues(PALETTES, (colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return sheets[useScheme()];
  };
}
