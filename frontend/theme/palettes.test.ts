import { PALETTES } from './palettes';

const channels = (hex) => hex.match(/\w\w/g).map((pair) => parseInt(pair, 16) / 255);

function luminance(colour) {
  const [red, green, blue] = colour.map((c) => (c <= 0.04045 ? c / 12.92 : ((c + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrastOnTint(ink, tint, surface) {
  const over = channels(tint);
  const fill = channels(surface).map((under, index) => over[index] * over[3] + under * (1 - over[3]));
  const [a, b] = [luminance(channels(ink)) + 0.05, luminance(fill) + 0.05];
  return Math.max(a / b, b / a);
}

test.each(Object.values(PALETTES))('in $mode, every tone reads at 4.5:1 on its tint', (colors) => {
  const faint = Object.entries(colors.tint).flatMap(([tone, tint]) =>
    ['ground', 'card', 'sheet']
      .filter((surface) => contrastOnTint(colors[tone], tint, colors[surface]) < 4.5)
      .map((surface) => `${tone} on ${surface}`),
  );
  expect(faint).toEqual([]);
});
