import { spawnSync } from 'node:child_process';

function runScript(fixtureName, ...options) {
  const args = [
    '--import',
    'tsx',
    'scripts/inspect-csv.ts',
    `test/fixtures/${fixtureName}`,
    ...options,
  ];
  return spawnSync(process.execPath, args, { encoding: 'utf8' });
}

it('prints the days in order and the total, and skipped rows to stderr', () => {
  expect(
    runScript('till-export.csv', '--date-column=date', '--sum-column=net sales'),
  ).toMatchObject({
    status: 0,
    stdout: '2026-12-30\t228.00\n2027-01-04\t1106.50\ntotal\t1334.50\n',
    stderr: 'Skipped row 6: Is a total of other rows\n',
  });
});

it('counts the values of filtered rows', () => {
  const options = ['--date-column=Date', '--count-column=Receipt', '--filter=Event Type=Refund'];

  expect(runScript('till-export.csv', ...options).stdout).toBe('2026-12-30\t1.00\ntotal\t1.00\n');
});

it('exits with 1 and names the option for an ambiguous date order', () => {
  expect(
    runScript('ambiguous-dates.csv', '--date-column=Fecha', '--sum-column=Bruto'),
  ).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('--date-order dmy|mdy'),
  });
});

it('takes the date order from its option', () => {
  const options = ['--date-column=Fecha', '--sum-column=Bruto', '--date-order=mdy'];

  expect(runScript('ambiguous-dates.csv', ...options).stdout).toContain('2027-04-01\t1204.50');
});
