import { darkPalette, lightPalette } from '../brand/palettes';
import { TONES } from './tokens';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((index) => parseInt(hexColor.slice(index, index + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const colorPairs = [
  ...Object.values(TONES).flatMap(({ foreground, background }) => [
    [foreground, background],
    [foreground, 'surface'],
    [foreground, 'background'],
  ]),
  ['text', 'surface'],
  ['onPrimary', 'primary'],
  ['onBrandSecondary', 'brand'],
];

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('%s palette', (_name, palette) => {
  test.each(colorPairs)('%s on %s has a contrast of at least 4.5:1', (foreground, background) => {
    expect(getContrastRatio(palette[foreground], palette[background])).toBeGreaterThanOrEqual(4.5);
  });
});
