import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { phoneFilePicker } from './phone-file-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

const copy = new File(Paths.cache, 'copy.bin');

beforeEach(async () => {
  await copy.write('{}');
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'a.json', uri: copy.uri }],
  });
});

it('offers files of every type', async () => {
  await phoneFilePicker.pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

it('knows the size when the provider reports none', async () => {
  expect(await phoneFilePicker.pickFile()).toMatchObject({ fileName: 'a.json', sizeBytes: 2 });
});

it('reads the cache copy', async () => {
  const file = await phoneFilePicker.pickFile();

  expect([...(await file.readBytes())]).toEqual([0x7b, 0x7d]);
});

it('deletes the cache copy', async () => {
  (await phoneFilePicker.pickFile()).deleteCopy();

  expect(copy.exists).toBe(false);
});

it('resolves with null on cancel', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneFilePicker.pickFile()).toBeNull();
});
