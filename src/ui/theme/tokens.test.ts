import { darkColors, lightColors, toneColors, type ColorName } from './tokens';

function calculateLuminance(hexColor: string) {
  const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrastRatio(first: string, second: string) {
  const luminances = [calculateLuminance(first), calculateLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs: [ColorName, ColorName][] = [
  ['text', 'background'],
  ['textMuted', 'background'],
  ['textMuted', 'surface'],
  ['textMuted', 'heatPumpTint'],
  ['textMuted', 'pvTint'],
  ['textMuted', 'acTint'],
  ['textMuted', 'heatingTint'],
  ['onPrimary', 'primary'],
  ['onHeroMuted', 'heroRaised'],
  ['onAccent', 'accent'],
  ...Object.values(toneColors).map((tone): [ColorName, ColorName] => [
    tone.foreground,
    tone.background,
  ]),
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s colours', (_scheme, colors) => {
  test.each(textPairs)('%s on %s meets the WCAG AA contrast ratio', (foreground, background) => {
    const ratio = calculateContrastRatio(colors[foreground], colors[background]);

    expect(ratio).toBeGreaterThanOrEqual(4.5);
  });
});
