import { editExport, parseBackupText, VERSION_1_EXPORT } from '../../../test/backup-builders';

/** Parses the fixture with `changes` applied to the first row of `table`. */
function parseWithFirstRow(table, changes) {
  return parseBackupText(editExport((file) => Object.assign(file[table][0], changes)));
}

function repeatRow(row, rowCount) {
  return Array.from({ length: rowCount }, (_, index) => ({ ...row, id: 100 + index }));
}

it.each([
  ['entries', { amount: '5' }, { amount: '5.00' }],
  ['entries', { amount: '-5.5' }, { amount: '-5.50' }],
  ['entries', { amount: '1000000000' }, { amount: '1000000000.00' }],
  ['entries', { at: '2026-12-30T17:30' }, { at: '2026-12-30T17:30:00' }],
  ['entries', { at: '2026-12-30T17:30:15.250' }, { at: '2026-12-30T17:30:15' }],
  ['entries', { at: '2026-12-30 17:30:00' }, { at: '2026-12-30T17:30:00' }],
  ['entries', { createdAt: '2026-12-30T17:30Z' }, { createdAt: '2026-12-30T17:30:00Z' }],
  ['entries', { weekId: 3 }, { weekId: 1 }],
  ['entries', { at: '2027-01-04T00:00:00' }, { weekId: 3 }],
  ['quotas', { target: '0' }, { target: '0.00' }],
  ['stats', { color: 'tomato' }, { color: 'tomato' }],
  ['weeks', { startsAt: '2026-12-28T00:00' }, { startsAt: '2026-12-28T00:00:00' }],
])('reads %s with %j as %j', (table, changes, expected) => {
  expect(parseWithFirstRow(table, changes)[table][0]).toMatchObject(expected);
});

it.each([
  ['projects', 'currencyCode', 'USD'],
  ['stats', 'quotaKind', 'minimum'],
  ['weeks', 'weekendDays', [0, 6]],
])('defaults the optional %s.%s to %j', (table, field, expected) => {
  expect(parseWithFirstRow(table, { [field]: undefined })[table][0][field]).toEqual(expected);
});

it('drops unknown fields', () => {
  expect(parseWithFirstRow('entries', { tag: 'x' })).toEqual(parseBackupText(VERSION_1_EXPORT));
});

it.each([
  ['entries', { amount: '1e3' }, 'Entry number 1 has an invalid “amount”: "1e3".'],
  ['entries', { amount: '1.234' }, 'invalid “amount”'],
  ['entries', { amount: 5 }, 'invalid “amount”: 5.'],
  ['entries', { amount: '-1000000000.01' }, 'invalid “amount”: "-1000000000.01".'],
  ['entries', { at: '2027-02-30T10:00:00' }, 'invalid “at”'],
  ['entries', { at: '2026-12-30T17:30:00Z' }, 'invalid “at”'],
  ['entries', { note: undefined }, 'Entry number 1 has no “note”.'],
  ['entries', { id: Number.MAX_SAFE_INTEGER }, 'invalid “id”'],
  ['entries', { id: 2 }, 'Two entries have the id 2.'],
  ['entries', { statId: 99 }, 'It refers to a missing stat with the id 99.'],
  ['entries', { weekId: 99 }, 'missing week'],
  ['entries', { weekId: 2 }, 'Sales has an entry or a quota in another project’s week.'],
  [
    'entries',
    { at: '2026-06-01T10:00:00' },
    'An entry on 2026-06-01 is in no week of Harbour Café.',
  ],
  ['quotas', { target: '-1.00' }, 'invalid “target”'],
  ['quotas', { statId: 3 }, 'A stat has two quotas in one week.'],
  ['quotas', { weekId: 2 }, 'another project’s week'],
  ['projects', { id: 2 }, 'Two projects have the id 2.'],
  ['projects', { name: ' ' }, 'invalid “name”'],
  ['projects', { weekendDays: [0, 1, 2, 3, 4, 5, 6] }, 'invalid “weekendDays”: [0,1,2,3,4,5,6].'],
  ['stats', { projectId: 99 }, 'missing project'],
  ['weeks', { endsAt: '2027-01-04T01:00:00' }, 'overlaps the week before'],
  ['weeks', { startsAt: '2026-12-27T00:00:00' }, 'is not 1 to 7 days long'],
  ['weeks', { endsAt: '2026-12-28T23:00:00' }, 'is not 1 to 7 days long'],
  ['weeks', { startsAt: '9999-01-04T00:00', endsAt: '9999-01-11T00:00' }, 'years 2000 to 2099'],
])('refuses %s with %j', (table, changes, expectedCause) => {
  expect(() => parseWithFirstRow(table, changes)).toThrow(expectedCause);
});

it.each([
  ['', 'It is incomplete, damaged or another kind of file.'],
  ['null', 'It was not exported from this app.'],
  ['{"schemaVersion":1}', 'The file has no “exportedAt”.'],
  ['{"schemaVersion":"1"}', 'The file has an invalid “schemaVersion”: "1".'],
  ['{"schemaVersion":99}', 'Update the app, then try again.'],
])('refuses the text %j', (text, expectedCause) => {
  expect(() => parseBackupText(text)).toThrow(expectedCause);
});

it('refuses 5 active stats', () => {
  const text = editExport((file) => file.stats.push(...repeatRow(file.stats[0], 3)));

  expect(() => parseBackupText(text)).toThrow('Harbour Café has more than 4 stats.');
});

it('refuses a gap of hours between weeks', () => {
  const text = editExport((file) => (file.weeks[1].startsAt = '2027-01-04T06:00:00'));

  expect(() => parseBackupText(text)).toThrow(
    'does not start at the hour when the week before ends',
  );
});

it('refuses amounts whose absolute sum could overflow', () => {
  const text = editExport((file) => {
    file.entries = repeatRow({ ...file.entries[0], amount: '-1000000000.00' }, 10_001);
  });

  expect(() => parseBackupText(text)).toThrow(
    'The amounts of Sales add up to more than 10 trillion.',
  );
});

it('refuses a file that lacks more than 50,000 weeks', () => {
  const text = editExport((file) => {
    file.projects.push(...repeatRow(file.projects[0], 20));
    file.weeks.push(
      ...repeatRow(file.weeks[0], 20).map((week) => ({ ...week, projectId: week.id })),
    );
  });

  expect(() => parseBackupText(text, '2099-01-01T00:00:00')).toThrow('Too many weeks are missing');
});
