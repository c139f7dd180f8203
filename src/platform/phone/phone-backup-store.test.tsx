import { phoneBackupStore } from './phone-backup-store';

afterEach(() => {
  for (const { fileName } of phoneBackupStore.listFiles()) phoneBackupStore.deleteFile(fileName);
});

it('lists nothing before the directory exists', () => {
  expect(phoneBackupStore.listFiles()).toEqual([]);
});

it('reads back the UTF-8 bytes that it wrote', async () => {
  await phoneBackupStore.writeFile('a.json', 'é');

  expect([...(await phoneBackupStore.readFile('a.json'))]).toEqual([0xc3, 0xa9]);
});

it('lists a moved file under its new name only', async () => {
  await phoneBackupStore.writeFile('a.tmp', '{}');

  await phoneBackupStore.moveFile('a.tmp', 'b.json');

  expect(phoneBackupStore.listFiles()).toEqual([{ fileName: 'b.json', sizeBytes: 2 }]);
});

it('keeps backups in the document directory, which the system never clears', () => {
  expect(phoneBackupStore.getPath('a.json')).toBe('/mock/document/backups/a.json');
});
