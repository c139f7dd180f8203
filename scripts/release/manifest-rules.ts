import type { AndroidManifest } from 'expo/config-plugins';

const INTERNET = 'android.permission.INTERNET';

interface Manifests {
  release: AndroidManifest;
  development: AndroidManifest;
  /** Gradle merges these into the app's manifest. */
  libraries: AndroidManifest[];
}

export function listManifestViolations({ release, development, libraries }: Manifests): string[] {
  const violations = listMergedPermissions(release, libraries).map(
    (name) => `The release manifest keeps ${name}. Add it to android.blockedPermissions.`,
  );
  if (release.manifest.application?.[0]?.$['android:allowBackup'] !== 'false') {
    violations.push('The release manifest does not set android:allowBackup="false".');
  }
  if (!listMergedPermissions(development, libraries).includes(INTERNET)) {
    violations.push(`The development manifest lacks ${INTERNET}, so it cannot reach Metro.`);
  }
  return violations;
}

function listMergedPermissions(app: AndroidManifest, libraries: AndroidManifest[]): string[] {
  const removedNames = listPermissions(app)
    .filter(({ isRemoved }) => isRemoved)
    .map(({ name }) => name);
  const names = [app, ...libraries]
    .flatMap(listPermissions)
    .filter(({ name, isRemoved }) => !isRemoved && !removedNames.includes(name))
    .map(({ name }) => name);
  return [...new Set(names)];
}

function listPermissions({ manifest }: AndroidManifest): { name: string; isRemoved: boolean }[] {
  return [
    ...(manifest['uses-permission'] ?? []),
    ...(manifest['uses-permission-sdk-23'] ?? []),
  ].map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}
