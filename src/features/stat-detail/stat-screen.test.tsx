import { screen } from '@testing-library/react-native';
import { createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import { pressButton, pressRepeatedly, renderDashboard } from '../../../test/render-app';
import { addDays } from '../../domain/local-date-time';

const WEDNESDAY = '2027-01-06T18:00:00';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

async function openStat(now) {
  const app = await renderDashboard(database, now);
  await pressButton(/^Sales:/);
  return app;
}

describe('with 10 and 15 of 100 logged on Monday', () => {
  let statId;

  beforeEach(() => {
    ({ statId } = seedProject(database, { weekStartHour: 4, stats: [{ quotaCents: 100_00 }] }));
    seedEntry(database, statId, 10_00, '2027-01-04T20:00:00');
    seedEntry(database, statId, 15_00, '2027-01-05T01:00:00', 'Late');
  });

  it("shows the day's total above its entries", async () => {
    await openStat(WEDNESDAY);

    expect(screen.getByText('Mon, Jan 4').parent).toHaveTextContent('Mon, Jan 425');
  });

  it('displays an entry after midnight with its own time', async () => {
    await openStat(WEDNESDAY);

    expect(screen.getByText('Tue 01:00')).toBeVisible();
  });

  it('lists an entry that is dated later this week', async () => {
    seedEntry(database, statId, 5_00, '2027-01-08T12:00:00');

    await openStat(WEDNESDAY);

    expect(screen.getByText('Fri 12:00')).toBeVisible();
  });

  it('follows the current week over a boundary', async () => {
    const app = await openStat(WEDNESDAY);

    await app.resumeAt('2027-01-11T09:00:00');
    await pressButton('Start week');

    expect(screen.getByText('Jan 11, 04:00 – Jan 18, 04:00')).toBeVisible();
  });

  it('offers to add to a forgotten day', async () => {
    await openStat(WEDNESDAY);

    await pressButton('Nothing logged on Tue, Jan 5. Add an entry');

    expect(screen.getByText('Counts for Tuesday, this week')).toBeVisible();
  });

  it('says what each remaining working day needs', async () => {
    await openStat(WEDNESDAY);

    expect(screen.getByText('25 a day (today, Thu, Fri)')).toBeVisible();
  });

  it('says what the later days need if today closes below its share', async () => {
    seedEntry(database, statId, 5_00, WEDNESDAY);

    await openStat(WEDNESDAY);

    expect(screen.getByText('If today is done: 35 a day (Thu, Fri)')).toBeVisible();
  });

  it('asks for nothing more once the quota is reached', async () => {
    seedEntry(database, statId, 75_00, WEDNESDAY);

    await openStat(WEDNESDAY);

    expect(screen.queryByText('To reach the quota')).toBeNull();
  });

  it('restores a deleted entry once, even on a double tap on Undo', async () => {
    await openStat(WEDNESDAY);
    await pressButton('15, Tue 01:00, Late');
    await pressButton('Delete entry');

    await pressRepeatedly('Undo', 2);

    expect(screen.getAllByRole('button', { name: '15, Tue 01:00, Late' })).toHaveLength(1);
  });
});

it('renders only a window of a week with 5,000 entries', async () => {
  const { statId } = seedProject(database);
  for (let index = 0; index < 5000; index++) seedEntry(database, statId, 1_00, WEDNESDAY);

  await openStat(WEDNESDAY);

  expect(screen.getAllByText('Wed 18:00').length).toBeLessThan(50);
});

describe('a bar that usually takes 800, 1,200, 3,000, 3,500 and 1,500 from Wednesday', () => {
  const USUAL_TOTALS_CENTS = [800_00, 1200_00, 3000_00, 3500_00, 1500_00];

  async function openOnThursdayNight(pastWeekCount) {
    const { statId } = seedProject(database, { weekStartHour: 4, weekendDays: [1, 2] });
    const now = '2027-01-07T23:30:00';
    for (let weeksAgo = 0; weeksAgo <= pastWeekCount; weeksAgo++) {
      USUAL_TOTALS_CENTS.forEach((cents, dayIndex) => {
        const at = addDays('2027-01-06T23:00:00', dayIndex - 7 * weeksAgo);
        if (at <= now) seedEntry(database, statId, cents, at);
      });
    }
    await openStat(now);
  }

  it('is heading for 10,000', async () => {
    await openOnThursdayNight(2);

    expect(screen.getByText('Heading for 10,000')).toBeVisible();
  });

  it('has no projection after only one week', async () => {
    await openOnThursdayNight(1);

    expect(screen.queryByText(/Heading for/)).toBeNull();
  });
});
