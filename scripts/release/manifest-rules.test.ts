import { listManifestViolations } from './manifest-rules';

const INTERNET = { $: { 'android:name': 'android.permission.INTERNET' } };
const BLOCKED_INTERNET = { $: { ...INTERNET.$, 'tools:node': 'remove' } };
const KEEPS_INTERNET =
  'The release manifest keeps android.permission.INTERNET. Add it to android.blockedPermissions.';

function createManifest(elements = {}) {
  return { manifest: { application: [{ $: { 'android:allowBackup': 'false' } }], ...elements } };
}

function listViolations(manifests) {
  return listManifestViolations({
    release: createManifest(),
    development: createManifest({ 'uses-permission': [INTERNET] }),
    libraries: [],
    ...manifests,
  });
}

it("accepts a library's permission that the app blocks", () => {
  const release = createManifest({ 'uses-permission': [BLOCKED_INTERNET] });
  const libraries = [createManifest({ 'uses-permission': [INTERNET] })];

  expect(listViolations({ release, libraries })).toEqual([]);
});

it('reports a permission of the app', () => {
  const release = createManifest({ 'uses-permission': [INTERNET] });

  expect(listViolations({ release })).toEqual([KEEPS_INTERNET]);
});

it.each(['uses-permission', 'uses-permission-sdk-23'])("reports a library's %s", (tagName) => {
  const libraries = [createManifest({ [tagName]: [INTERNET] })];

  expect(listViolations({ libraries })).toEqual([KEEPS_INTERNET]);
});

it.each(['true', undefined])('reports allowBackup=%s', (value) => {
  const release = createManifest({ application: [{ $: { 'android:allowBackup': value } }] });

  expect(listViolations({ release })).toEqual([
    'The release manifest does not set android:allowBackup="false".',
  ]);
});

it('reports a development build that cannot reach Metro', () => {
  const development = createManifest({ 'uses-permission': [BLOCKED_INTERNET] });

  expect(listViolations({ development })).toEqual([
    'The development manifest lacks android.permission.INTERNET, so it cannot reach Metro.',
  ]);
});
