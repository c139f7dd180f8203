import { spawnSync } from 'node:child_process';

function runScript(path) {
  const scriptArguments = ['scripts/inspect-backup.ts', path, '--now', '2027-01-05T10:00:00'];
  return spawnSync(process.execPath, ['--import', 'tsx', ...scriptArguments], { encoding: 'utf8' });
}

it('prints a line for each active stat', () => {
  expect(runScript('test/fixtures/version-1.json').stdout.split('\n')).toEqual([
    'Harbour Café\tSales\t290.29\t1000.00\t€209.71 more to stay on pace',
    'Harbour Café\tRefunds\t1.00\t10.00\t4 left today',
    'Night Bar\tGuests\t42.00\t\t',
    '',
  ]);
});

it("prints the owner's message for a refused file and exits 1", () => {
  expect(runScript('package.json')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'This file is not a valid backup\nIt was not exported from this app.\n',
  });
});
