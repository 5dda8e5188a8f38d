export type Scheme = 'light' | 'dark';

/** The primary colour of each accent. All reach 4.5:1 on page, card, fill and their own tint. */
export const ACCENTS = {
  blue: { light: '#0066B3', dark: '#4DB8FF' },
  teal: { light: '#0B6B66', dark: '#3DD9C9' },
  green: { light: '#1A6B2F', dark: '#6EDB8F' },
  orange: { light: '#A63F08', dark: '#FDB072' },
  pink: { light: '#B01657', dark: '#F9A8D4' },
  violet: { light: '#6528D0', dark: '#C4B5FD' },
} as const;

export type Accent = keyof typeof ACCENTS;

export const BRAND = { gradient: ['#007ADF', '#00E8C6'], onGradient: '#FFFFFF' } as const;

const BASE = {
  light: {
    page: '#FAFAFA',
    card: '#FFFFFF',
    fill: '#F1F5F9',
    border: '#D1D5DB',
    divider: '#E5E7EB',
    text: '#0A0A0A',
    muted: '#556277',
    onPrimary: '#FFFFFF',
    danger: '#B91C1C',
    info: '#0066B3',
    warning: '#92400E',
    success: '#006B4B',
    scrim: '#00000099',
  },
  dark: {
    page: '#1A1A1A',
    card: '#262626',
    fill: '#333333',
    border: '#404040',
    divider: '#363636',
    text: '#FFFFFF',
    muted: '#A8B4C6',
    onPrimary: '#0A0A0A',
    danger: '#FCA5A5',
    info: '#80CCFF',
    warning: '#FBBF24',
    success: '#00E8C6',
    scrim: '#000000B3',
  },
} as const;

export type Color = `#${string}`;

export type ColorName =
  keyof (typeof BASE)['light'] | 'primary' | 'DO_NOW' | 'PLAN' | 'DELEGATE' | 'LATER';

export type Palette = Record<ColorName, Color>;

export function paletteOf(scheme: Scheme, accent: Accent = 'blue'): Palette {
  const base = BASE[scheme];
  return {
    ...base,
    primary: ACCENTS[accent][scheme],
    DO_NOW: base.danger,
    PLAN: base.info,
    DELEGATE: base.warning,
    LATER: base.success,
  };
}

/** `color` as a see-through wash: 12% for grounds, more for the empty part of a meter. */
export const tint = (color: Color, strength = 0.12): Color =>
  `${color}${Math.round(strength * 255)
    .toString(16)
    .padStart(2, '0')}`;
