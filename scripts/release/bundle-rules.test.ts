import { listBundleViolations } from './bundle-rules';

const BUNDLE = { platform: 'ios', sizeBytes: 1, sourcePaths: ['/index.tsx'] };

it('accepts a bundle at the size limit', () => {
  expect(listBundleViolations({ ...BUNDLE, sizeBytes: 5_000_000 })).toEqual([]);
});

it('reports a bundle one byte over the size limit', () => {
  expect(listBundleViolations({ ...BUNDLE, sizeBytes: 5_000_001 })).toEqual([
    'The ios bundle has 5000001 bytes, over 5000000.',
  ]);
});

it.each([
  '/dev/browser-clock.ts',
  '/test/builders.ts',
  '/node_modules/sql.js/dist/sql-wasm-inline.js',
  '/node_modules/react-native-web/dist/index.js',
])('reports %s', (path) => {
  expect(listBundleViolations({ ...BUNDLE, sourcePaths: ['/index.tsx', path] })).toEqual([
    `The ios bundle contains ${path}.`,
  ]);
});

it("accepts a package's own dev directory", () => {
  const sourcePaths = ['/index.tsx', '/node_modules/expo/dev/index.js'];

  expect(listBundleViolations({ ...BUNDLE, sourcePaths })).toEqual([]);
});

it('reports a source map whose paths do not start at the project root', () => {
  expect(listBundleViolations({ ...BUNDLE, sourcePaths: ['/project/index.tsx'] })).toEqual([
    'The ios source map does not list /index.tsx.',
  ]);
});
