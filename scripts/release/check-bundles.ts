// Checks the Hermes bundles that `npm run export:bundles` wrote.
import { readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { listBundleViolations, type Bundle } from './bundle-rules';
import { reportViolations } from './report-violations';

const EXPORT_DIRECTORY = 'dist';
const PLATFORMS = ['android', 'ios'] as const;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<Platform, { bundle: string }>;
}

function readJson(path: string): unknown {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function readBundle(platform: Platform): Bundle {
  const { fileMetadata } = readJson(join(EXPORT_DIRECTORY, 'metadata.json')) as ExportMetadata;
  const path = join(EXPORT_DIRECTORY, fileMetadata[platform].bundle);
  const { sources } = readJson(`${path}.map`) as { sources: string[] };
  return { platform, sizeBytes: statSync(path).size, sourcePaths: sources };
}

for (const bundle of PLATFORMS.map(readBundle)) {
  console.log(`${bundle.platform}: ${bundle.sizeBytes} bytes`);
  reportViolations(listBundleViolations(bundle));
}
