import { buildCsvRequest } from '../../../test/csv';

function detectRowFormats(...rows) {
  return buildCsvRequest(['Date;Sales', ...rows].join('\n'));
}

it.each([
  ['13/1/2026', 'dmy'],
  ['1/13/2026 9:30', 'mdy'],
])('lets %s settle the date order of its column as %s', (date, dateOrder) => {
  expect(detectRowFormats('2/1/2026;5', `${date};5`)).toMatchObject({
    formats: { dateOrder },
    questions: [],
  });
});

it.each([
  ['12.50', '.'],
  ['1,234,567', '.'],
  ['0,125', ','],
])('lets %s settle the decimal mark of its column as %j', (amount, decimalMark) => {
  expect(detectRowFormats('2026-01-02;1,234', `2026-01-03;${amount}`)).toMatchObject({
    formats: { decimalMarksByColumn: { 1: decimalMark } },
    questions: [],
  });
});

it('asks nothing if every value reads the same in both formats', () => {
  expect(detectRowFormats('1/1/2026;5', '2026-01-02;1 234').questions).toEqual([]);
});

it('asks for a date order that no date settles', () => {
  expect(detectRowFormats('2/1/2026;5').questions).toMatchObject([
    { kind: 'date-order', example: '2/1/2026' },
  ]);
});

it('asks for a decimal mark that no amount settles', () => {
  expect(detectRowFormats('2026-01-02;1.234').questions).toMatchObject([
    { kind: 'decimal-mark', example: '1.234' },
  ]);
});

it('names both dates of a column that mixes orders', () => {
  const { questions } = detectRowFormats('13/1/2026;5', '1/14/2026;5');

  expect(questions[0].message).toContain('mixes two formats, as in “13/1/2026” and “1/14/2026”');
});

describe('dates of three two-digit numbers', () => {
  it('refuses a leading year, naming the column, a value and the fix', () => {
    expect(() => detectRowFormats('26-12-01;5', '26-12-02;5')).toThrow(
      'The dates in the column “Date”, such as “26-12-01”, seem to start with a two-digit year. Save them with four-digit years and try again.',
    );
  });

  it.each([
    ['times', ['26/12/01 9:30;5', '26/12/02 14:30;5']],
    ['a totals row', ['26-12-01;5', '26-12-02;5', 'Total;10']],
    ['two years', ['26.12.30;5', '26.12.31;5', '27.01.01;5']],
  ])('refuses a leading year in a column with %s', (_, rows) => {
    expect(() => detectRowFormats(...rows)).toThrow('two-digit year');
  });

  it.each([
    ['the first field varies more than the last', ['26-12-26;5', '27-12-26;5']],
    ['both fields vary equally', ['31-12-26;5', '13-01-27;5']],
    ['one first field is below 13', ['31-12-24;5', '31-12-25;5', '12-12-26;5']],
    ['one date has a four-digit year', ['31-12-24;5', '31-12-25;5', '31-12-2026;5']],
  ])('reads the day first if %s', (_, rows) => {
    expect(detectRowFormats(...rows)).toMatchObject({
      formats: { dateOrder: 'dmy' },
      questions: [],
    });
  });
});
