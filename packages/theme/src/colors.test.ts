import { ACCENTS, paletteOf, type Accent } from './colors';

const channels = (hex: string) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16) / 255);

function luminance(color: number[]) {
  const [red, green, blue] = color.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair: number[][]) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

describe.each(['light', 'dark'] as const)('in the %s theme', (scheme) => {
  test.each(Object.keys(ACCENTS) as Accent[])('text reaches 4.5:1 with the %s accent', (accent) => {
    const colors = paletteOf(scheme, accent);
    for (const name of [
      'primary',
      'text',
      'muted',
      'DO_NOW',
      'PLAN',
      'DELEGATE',
      'LATER',
    ] as const) {
      const ink = channels(colors[name]);
      const grounds = [colors.page, colors.card].map(channels);
      const tints = grounds.map((ground) =>
        ground.map((value, index) => value * 0.88 + ink[index] * 0.12),
      );
      for (const ground of [...grounds, ...tints, channels(colors.fill)])
        expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
    }
    expect(contrast(channels(colors.onPrimary), channels(colors.primary))).toBeGreaterThanOrEqual(
      4.5,
    );
  });
});
