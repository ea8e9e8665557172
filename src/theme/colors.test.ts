import { darkColors, lightColors, type Colors } from './colors';

function getLuminance(hex: string): number {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

function listPairs(foregrounds: string[], backgrounds: string[]) {
  return foregrounds.flatMap((foreground) =>
    backgrounds.map((background) => ({ foreground, background })),
  );
}

function listTextPairs(colors: Colors) {
  const tones = Object.values(colors.tones);
  const surfaces = [colors.background, colors.card, colors.selected];
  return [
    ...listPairs(
      [colors.text, colors.textSecondary],
      [...surfaces, colors.inset, ...tones.map(({ fill }) => fill)],
    ),
    ...listPairs([colors.accent, colors.danger], surfaces),
    ...listPairs([colors.accentOnInset, colors.danger], [colors.inset]),
    ...listPairs([colors.inputBorder], [colors.card]),
    ...listPairs(
      [colors.onPrimary],
      [colors.primary, colors.primaryDeep, colors.destructive, colors.mediaDark],
    ),
    ...tones.flatMap(({ text, fill }) => listPairs([text], [fill, ...surfaces, colors.inset])),
  ];
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s scheme', (_, colors) => {
  const listFailures = (pairs: ReturnType<typeof listPairs>, minimumRatio: number) =>
    pairs.filter(
      ({ foreground, background }) => getContrastRatio(foreground, background) < minimumRatio,
    );

  it('gives all text a contrast of 4.5', () => {
    expect(listFailures(listTextPairs(colors), 4.5)).toEqual([]);
  });

  it('gives input borders and chart series a contrast of 3', () => {
    const pairs = listPairs(
      [colors.inputBorder, ...colors.series],
      [colors.background, colors.card, colors.inset],
    );

    expect(listFailures(pairs, 3)).toEqual([]);
  });
});
