import { DARK_COLORS, DARK_STAT_COLORS, LIGHT_COLORS } from './theme';

/** WCAG 2 relative luminance. */
function calculateLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((channel) => parseInt(channel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(...hexColors) {
  const luminances = hexColors.map((color) => calculateLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
}

const TEXT_COLORS = ['text', 'secondaryText', 'accent', 'ahead', 'behind', 'danger'];
const COLOR_PAIRS = [
  ...TEXT_COLORS.flatMap((text) => [
    [text, 'surface'],
    [text, 'background'],
  ]),
  ['accent', 'accentSurface'],
  ['onAccent', 'accent'],
  ['onAccent', 'danger'],
  ['inverseText', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

it.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('gives all %s text a contrast of 4.5', (_name, colors) => {
  const failingPairs = COLOR_PAIRS.filter(
    ([text, background]) => calculateContrast(colors[text], colors[background]) < 4.5,
  );

  expect(failingPairs).toEqual([]);
});

it.each([
  ...Object.keys(DARK_STAT_COLORS).map((color) => [color, LIGHT_COLORS.surface]),
  ...Object.values(DARK_STAT_COLORS).map((color) => [color, DARK_COLORS.surface]),
])('gives axis labels in the stat color %s a contrast of 4.5 on %s', (color, background) => {
  expect(calculateContrast(color, background)).toBeGreaterThan(4.5);
});
