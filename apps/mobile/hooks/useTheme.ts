import { paletteOf, type Palette, type Scheme } from '@fourmost/theme';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

export const ThemeContext = createContext<{ scheme: Scheme; colors: Palette }>({
  scheme: 'light',
  colors: paletteOf('light'),
});

export const useTheme = () => use(ThemeContext);
export const useColors = () => useTheme().colors;

/** Makes the hook for a style sheet that needs colours. The sheet is built once per palette. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (colors: Palette) => T) {
  const sheets = new WeakMap<Palette, T>();
  const sheetFor = (colors: Palette) => {
    const sheet = sheets.get(colors) ?? StyleSheet.create(build(colors));
    sheets.set(colors, sheet);
    return sheet;
  };
  return function useStyles() {
    return sheetFor(useColors());
  };
}
