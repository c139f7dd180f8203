// Checks the Android manifests that a build would generate. Needs no Android SDK.
import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { AndroidConfig, type AndroidManifest } from 'expo/config-plugins';
import { listManifestViolations } from './manifest-rules';
import { reportViolations } from './report-violations';

const RELEASE_MANIFEST_PATHS = ['src/main/AndroidManifest.xml', 'src/release/AndroidManifest.xml'];

interface IntrospectedConfig {
  _internal: { modResults: { android: { manifest: AndroidManifest } } };
}

interface ExpoModules {
  modules: { projects: { sourceDir: string }[] }[];
}

interface ReactNativeModules {
  dependencies: Record<string, { platforms: { android: { sourceDir: string } } }>;
}

function runJsonCommand(command: string, env = process.env): unknown {
  return JSON.parse(execSync(`${command} --json`, { encoding: 'utf8', env }));
}

function generateAppManifest(variant: 'release' | 'development'): AndroidManifest {
  const env = { ...process.env, APP_VARIANT: variant };
  const config = runJsonCommand('expo config --type introspect', env) as IntrospectedConfig;
  return config._internal.modResults.android.manifest;
}

function listLibraryDirectories(): string[] {
  const { modules } = runJsonCommand(
    'expo-modules-autolinking resolve --platform android',
  ) as ExpoModules;
  const { dependencies } = runJsonCommand(
    'expo-modules-autolinking react-native-config --platform android',
  ) as ReactNativeModules;
  return [
    'node_modules/react-native/ReactAndroid',
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ];
}

function readLibraryManifests(): Promise<AndroidManifest[]> {
  const paths = listLibraryDirectories()
    .flatMap((directory) => RELEASE_MANIFEST_PATHS.map((path) => join(directory, path)))
    .filter(existsSync);
  return Promise.all(paths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

async function checkManifest(): Promise<void> {
  reportViolations(
    listManifestViolations({
      release: generateAppManifest('release'),
      development: generateAppManifest('development'),
      libraries: await readLibraryManifests(),
    }),
  );
}

void checkManifest();
