/** One family name per weight: Android picks no weight within a custom family. */
export const fonts = {
  regular: 'Poppins_400Regular',
  medium: 'Poppins_500Medium',
  semibold: 'Poppins_600SemiBold',
} as const;

const face = (weight: keyof typeof fonts, fontSize: number, lineHeight: number) => ({
  fontFamily: fonts[weight],
  fontSize,
  lineHeight,
});

export const typography = {
  display: face('semibold', 28, 36),
  screenTitle: face('semibold', 22, 30),
  dialogTitle: face('semibold', 20, 28),
  cardTitle: face('semibold', 15, 22),
  input: face('regular', 16, 24),
  body: face('regular', 14, 21),
  bodyMedium: face('medium', 14, 21),
  bodyStrong: face('semibold', 14, 21),
  row: face('medium', 13, 18),
  label: face('medium', 12, 17),
  caption: face('regular', 12, 17),
  tab: face('medium', 11, 16),
  micro: face('regular', 11, 16),
  section: { ...face('semibold', 12, 17), letterSpacing: 0.5, textTransform: 'uppercase' },
} as const;

export type TextVariant = keyof typeof typography;
