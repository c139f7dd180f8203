import { screen } from '@testing-library/react-native';
import { createTestDatabase, seedEntry, seedProject, startWeekAt } from '../../../test/builders';
import { fillField, pressButton, pressControl, renderDashboard } from '../../../test/render-app';

const WEDNESDAY = '2027-01-06T18:00:00';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

/** Returns the entries after the one that each test seeds. */
function listAddedEntries() {
  return database.getAll('SELECT amount, at FROM entries WHERE id > 1', []);
}

describe('with 600 logged today', () => {
  let app;

  beforeEach(async () => {
    const stats = ['Sales', 'Customers', 'Orders', 'Reviews'].map((name) => ({ name }));
    seedEntry(database, seedProject(database, { stats }).statId, 600_00, '2027-01-06T11:00:00');
    app = await renderDashboard(database, WEDNESDAY);
    await pressButton('Enter day totals');
  });

  it('prefills what is logged', () => {
    expect(screen.getByLabelText('Sales total')).toHaveDisplayValue('600');
  });

  it.each([
    ['1,050', [{ amount: '450.00', at: WEDNESDAY }]],
    ['0', [{ amount: '-600.00', at: WEDNESDAY }]],
    ['600', []],
    ['', []],
  ])('stores the typed total "%s" as %j', async (text, expectedEntries) => {
    await fillField('Sales total', text);
    await pressButton('Save');

    expect(listAddedEntries()).toEqual(expectedEntries);
  });

  it('previews the difference', async () => {
    await fillField('Sales total', '1050');

    expect(screen.getByText('Adds 450')).toBeVisible();
  });

  it('refills untouched fields for another day', async () => {
    await pressControl('radio', 'Monday');

    expect(screen.getByLabelText('Sales total')).toHaveDisplayValue('');
  });

  it('stores a typed 0 for a stat with nothing logged', async () => {
    await fillField('Reviews total', '0');
    await pressButton('Save');

    expect(listAddedEntries()).toEqual([{ amount: '0.00', at: WEDNESDAY }]);
  });

  describe('and another day picked after typing', () => {
    beforeEach(async () => {
      await fillField('Customers total', '40');
      await pressControl('radio', 'Monday');
    });

    it("moves the typed total to that day's start", async () => {
      await app.answerDialog('Move to Monday');
      await pressButton('Save');

      expect(listAddedEntries()).toEqual([{ amount: '40.00', at: '2027-01-04T00:00:00' }]);
    });

    it('still asks before discarding a moved total', async () => {
      await app.answerDialog('Move to Monday');
      await pressButton('Cancel');

      expect(app.dialogs.getOpenDialog().title).toBe('Discard your changes?');
    });

    it('saves several days in turn', async () => {
      await app.answerDialog('Save for Wednesday');
      await fillField('Orders total', '7');
      await pressControl('radio', 'Tuesday');
      await app.answerDialog('Save for Monday');
      await fillField('Reviews total', '2');
      await pressButton('Save');

      expect(listAddedEntries()).toEqual([
        { amount: '40.00', at: WEDNESDAY },
        { amount: '7.00', at: '2027-01-04T00:00:00' },
        { amount: '2.00', at: '2027-01-05T00:00:00' },
      ]);
    });
  });

  describe('and four totals typed', () => {
    beforeEach(async () => {
      await fillField('Sales total', '1000');
      await fillField('Customers total', '80');
      await fillField('Orders total', '3');
      await fillField('Reviews total', '1');
    });

    it('saves all four from one sheet', async () => {
      await pressButton('Save');

      expect(listAddedEntries().map(({ amount }) => amount)).toEqual([
        '400.00',
        '80.00',
        '3.00',
        '1.00',
      ]);
    });

    it('removes all four on Undo', async () => {
      await pressButton('Save');
      await pressButton('Undo');

      expect(listAddedEntries()).toEqual([]);
    });

    it('saves none if the last insert fails', async () => {
      database.execute(`CREATE TRIGGER fail_insert BEFORE INSERT ON entries WHEN NEW.amount = '1.00'
        BEGIN SELECT RAISE(ABORT, 'Injected failure'); END`);

      await pressButton('Save');

      expect(listAddedEntries()).toEqual([]);
    });
  });
});

describe.each([
  ['Fri', '2027-01-08'],
  ['Thu', '2027-01-07'],
])('on %s afternoon with a week from Thursday 14:00', (weekday, date) => {
  beforeEach(async () => {
    const now = `${date}T18:00:00`;
    const { statId } = seedProject(database, {
      weekStartDay: 4,
      weekStartHour: 14,
      createdAt: now,
    });
    seedEntry(database, statId, 300_00, `${date}T09:00:00`);
    await renderDashboard(database, now);
    await pressButton('Enter day totals');
  });

  it('names the period', () => {
    expect(screen.getByText(`Total since ${weekday} 14:00`)).toBeVisible();
  });

  it('shows what was logged that morning', () => {
    expect(screen.getByText(`Leave out the 300 logged on ${weekday} before 14:00`)).toBeVisible();
  });
});

it.each([
  ['04:20', 1],
  ['07:00', 0],
])('at %s shows %d hints that a new day began at 04:00', async (time, expectedCount) => {
  seedProject(database, { weekStartHour: 4 });
  await renderDashboard(database, `2027-01-10T${time}:00`);

  await pressButton('Enter day totals');

  expect(screen.queryAllByText(/^A new day began at 04:00/)).toHaveLength(expectedCount);
});

it("offers yesterday on the week's first day", async () => {
  const now = '2027-01-11T08:00:00';
  startWeekAt(database, seedProject(database).projectId, now);
  await renderDashboard(database, now);

  await pressButton('Enter day totals');

  expect(screen.getByLabelText('Day')).toHaveTextContent('SunToday');
});
