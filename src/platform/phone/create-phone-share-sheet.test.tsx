import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { createPhoneShareSheet } from './create-phone-share-sheet';

jest.mock('expo-sharing', () => ({ isAvailableAsync: jest.fn(), shareAsync: jest.fn() }));

const FILE = { baseName: 'stats', extension: 'json', text: '{}' };

afterEach(() => jest.restoreAllMocks());

function readDirectory(directory) {
  return Object.fromEntries(directory.list().map((file) => [file.name, file.textSync()]));
}

describe('shareFile', () => {
  it.each([
    ['json', { mimeType: 'application/json', UTI: 'public.json' }],
    ['csv', { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' }],
  ])('declares the type of a %s file', async (extension, expectedOptions) => {
    await createPhoneShareSheet().shareFile({ ...FILE, extension });

    expect(shareAsync).toHaveBeenLastCalledWith(
      `file:///mock/cache/exports/stats.${extension}`,
      expectedOptions,
    );
  });

  it('deletes the files of an earlier launch only', async () => {
    await createPhoneShareSheet().shareFile({ ...FILE, baseName: 'earlier' });
    const shareSheet = createPhoneShareSheet();

    await shareSheet.shareFile(FILE);
    await shareSheet.shareFile({ ...FILE, text: '[]' });

    expect(readDirectory(new Directory(Paths.cache, 'exports'))).toEqual({
      'stats.json': '{}',
      'stats-2.json': '[]',
    });
  });
});

describe('saveFile', () => {
  const { saveFile } = createPhoneShareSheet();
  const directory = new Directory(Paths.document, 'picked');
  let pickDirectory;

  beforeEach(() => {
    directory.create();
    pickDirectory = jest.spyOn(Directory, 'pickDirectoryAsync').mockResolvedValue(directory);
  });

  afterEach(() => directory.delete());

  it('saves beside a file of the same name', async () => {
    await saveFile(FILE);
    await saveFile({ ...FILE, text: '[]' });

    expect(readDirectory(directory)).toEqual({ 'stats.json': '{}', 'stats-2.json': '[]' });
  });

  it('leaves no file after a failed write', async () => {
    jest.spyOn(File.prototype, 'write').mockRejectedValueOnce(new Error('ENOSPC'));

    await expect(saveFile(FILE)).rejects.toThrow('ENOSPC');
    expect(directory.list()).toEqual([]);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'treats %s as a cancel',
    async (code) => {
      pickDirectory.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

      expect(await saveFile(FILE)).toBe(false);
    },
  );

  it('reports any other picker error', async () => {
    pickDirectory.mockRejectedValue(new Error('No activity'));

    await expect(saveFile(FILE)).rejects.toThrow('No activity');
  });
});
