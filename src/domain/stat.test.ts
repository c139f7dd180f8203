import { getStatColor } from './stat';

it.each([
  ['#A23B8F', '#A23B8F'],
  ['banana', '#B8480A'],
])('draws the stored color %s at position 1 as %s', (color, expectedColor) => {
  expect(getStatColor({ color, position: 1 })).toBe(expectedColor);
});
