export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24 } as const;

export const radius = { control: 8, card: 12, dialog: 16, pill: 20, round: 999 } as const;

export const size = {
  touch: 44,
  form: 560,
  page: 760,
  /** From this window width a side rail replaces the tabs. */
  wide: 900,
} as const;

export const motion = { quick: 150, calm: 250, liftScale: 1.05, liftTilt: '2deg' } as const;
