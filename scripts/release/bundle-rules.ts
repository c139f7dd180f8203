const MAX_SIZE_BYTES = 5_000_000;
const ENTRY_PATH = '/index.tsx';
const TOOLING_PATTERNS = [
  /^\/(dev|e2e|scripts|test)\//,
  /\/node_modules\/(sql\.js|react-native-web)\//,
];

export interface Bundle {
  platform: string;
  sizeBytes: number;
  /** The `sources` of the source map, in which "/" is the project root. */
  sourcePaths: string[];
}

export function listBundleViolations({ platform, sizeBytes, sourcePaths }: Bundle): string[] {
  const violations = sourcePaths
    .filter((path) => TOOLING_PATTERNS.some((pattern) => pattern.test(path)))
    .map((path) => `The ${platform} bundle contains ${path}.`);
  // With another path format, TOOLING_PATTERNS would match nothing and the check would pass.
  if (!sourcePaths.includes(ENTRY_PATH)) {
    violations.push(`The ${platform} source map does not list ${ENTRY_PATH}.`);
  }
  if (sizeBytes > MAX_SIZE_BYTES) {
    violations.push(`The ${platform} bundle has ${sizeBytes} bytes, over ${MAX_SIZE_BYTES}.`);
  }
  return violations;
}
