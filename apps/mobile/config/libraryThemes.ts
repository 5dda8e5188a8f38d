import { fonts, radius, tint, type Palette, type Scheme } from '@fourmost/theme';
import { DefaultTheme, type Theme } from '@react-navigation/native';
// Under its other name, MD3LightTheme, Paper's Babel plugin misses the theme and bundles everything.
import { configureFonts, DefaultTheme as PaperDefaults, type MD3Theme } from 'react-native-paper';

const paperFonts = configureFonts({
  config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 },
});

/** Names every Paper colour, so that none of its default purple can show. */
export const paperTheme = (colors: Palette, scheme: Scheme): MD3Theme => ({
  ...PaperDefaults,
  dark: scheme === 'dark',
  roundness: radius.control,
  fonts: paperFonts,
  colors: {
    primary: colors.primary,
    onPrimary: colors.onPrimary,
    primaryContainer: tint(colors.primary, 0.35),
    onPrimaryContainer: colors.primary,
    secondary: colors.primary,
    onSecondary: colors.onPrimary,
    secondaryContainer: tint(colors.primary),
    onSecondaryContainer: colors.primary,
    tertiary: colors.success,
    onTertiary: colors.onPrimary,
    tertiaryContainer: tint(colors.success),
    onTertiaryContainer: colors.success,
    error: colors.danger,
    onError: colors.onPrimary,
    errorContainer: tint(colors.danger),
    onErrorContainer: colors.danger,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.fill,
    onSurfaceVariant: colors.muted,
    surfaceDisabled: tint(colors.text),
    onSurfaceDisabled: tint(colors.text, 0.38),
    outline: colors.border,
    outlineVariant: colors.divider,
    inverseSurface: colors.text,
    inverseOnSurface: colors.page,
    inversePrimary: colors.page,
    shadow: PaperDefaults.colors.shadow,
    scrim: colors.scrim,
    backdrop: colors.scrim,
    elevation: {
      level0: 'transparent',
      level1: colors.card,
      level2: colors.card,
      level3: colors.card,
      level4: colors.card,
      level5: colors.card,
    },
  },
});

export const navigationTheme = (colors: Palette, scheme: Scheme): Theme => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: { ...colors, background: colors.page, notification: colors.danger },
});
