import { VERSION_1_EXPORT } from '../../../test/backup-builders';
import { buildPickedFile } from '../../../test/fakes/fake-file-picker';
import { pickBackup } from './read-backup';

function pickContent(content, overrides = {}) {
  const filePicker = { pickFile: async () => buildPickedFile(content, overrides) };
  return pickBackup(filePicker, { currencyCode: 'USD', now: '2027-01-05T10:00:00' });
}

it('reads a file with a BOM', async () => {
  await expect(pickContent(`\uFEFF${VERSION_1_EXPORT}`)).resolves.toEqual(
    JSON.parse(VERSION_1_EXPORT),
  );
});

it('refuses a Latin-1 file rather than garbling its names', async () => {
  await expect(pickContent(Buffer.from(VERSION_1_EXPORT, 'latin1'))).rejects.toThrow('UTF-8');
});

it('refuses a file over 100 MB without reading it', async () => {
  const readBytes = jest.fn();

  await expect(pickContent('', { sizeBytes: 100_000_001, readBytes })).rejects.toThrow('100 MB');
  expect(readBytes).not.toHaveBeenCalled();
});

it("deletes the picker's copy of a refused file", async () => {
  const deleteCopy = jest.fn();

  await expect(pickContent('{}', { deleteCopy })).rejects.toThrow('not exported from this app');
  expect(deleteCopy).toHaveBeenCalledTimes(1);
});
