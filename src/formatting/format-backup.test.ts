import { EN_US } from '../../test/builders';
import { formatFileSize } from './format-backup';

it.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1 MB'],
  [65_154_901, '65.2 MB'],
])('formats %d bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes, EN_US)).toBe(expected);
});
