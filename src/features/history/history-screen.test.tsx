import { fireEvent, screen } from '@testing-library/react-native';
import {
  changeProject,
  createTestDatabase,
  seedEntry,
  seedProject,
  startWeekAt,
} from '../../../test/builders';
import { listChartLines } from '../../../test/chart-queries';
import {
  fillField,
  flushUpdates,
  goBack,
  pressButton,
  pressControl,
  renderDashboard,
} from '../../../test/render-app';

const NOW = '2027-01-26T10:00:00';

let database;
let projectId;
let statId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ projectId, statId } = seedProject(database, { stats: [{ quotaCents: 10_00 }] }));
});

async function openHistory(now) {
  startWeekAt(database, projectId, now);
  await renderDashboard(database, now);
  await pressButton('History');
}

function listWeekRows() {
  return screen.getAllByRole('button', { name: / – / }).map((row) => row.props.accessibilityLabel);
}

describe('without history', () => {
  beforeEach(() => openHistory('2027-01-05T10:00:00'));

  it('says when weeks will appear', () => {
    expect(screen.getByText('No past weeks yet')).toBeVisible();
  });

  it('says when trends will appear', async () => {
    await pressControl('radio', 'Trends');

    expect(screen.getByText('Nothing logged in this period')).toBeVisible();
  });
});

it('shows an archived stat only in weeks where it has entries', async () => {
  seedEntry(database, statId, 12_00, '2027-01-05T10:00:00');
  changeProject(database, projectId, '2027-01-12T10:00:00', ({ stats: [sales] }) => ({
    stats: [
      { ...sales, archived: true },
      { ...sales, statId: null, name: 'Tips', quotaCents: null },
    ],
  }));
  seedEntry(database, statId + 1, 3_00, '2027-01-12T10:00:00');

  await openHistory('2027-01-19T10:00:00');

  expect(listWeekRows()).toEqual([
    'Jan 11 – Jan 17. Tips: 3',
    'Jan 4 – Jan 10. Tips: 0. Sales: 12 of 10, hit',
  ]);
});

it('loads older weeks at the end of the list', async () => {
  await openHistory('2027-10-12T10:00:00');
  const [list] = screen.container.queryAll(({ props }) => props.onEndReached && props.data);

  await fireEvent(list, 'endReached');
  await flushUpdates();

  expect(list.props.data).toHaveLength(40);
});

describe('with three past weeks', () => {
  beforeEach(async () => {
    seedEntry(database, statId, 12_00, '2027-01-05T10:00:00');
    seedEntry(database, statId, 8_00, '2027-01-12T10:00:00');
    await openHistory(NOW);
  });

  it('lists them newest first with totals and marks', () => {
    expect(listWeekRows()).toEqual([
      'Jan 18 – Jan 24. Nothing logged',
      'Jan 11 – Jan 17. Sales: 8 of 10, missed',
      'Jan 4 – Jan 10. Sales: 12 of 10, hit',
    ]);
  });

  describe('week detail', () => {
    beforeEach(() => pressButton(/^Jan 11/));

    it('draws the pace line', () => {
      expect(listChartLines('dashed')).toHaveLength(1);
    });

    it('adds an entry to that week', async () => {
      await pressButton('Add to Sales');
      await fillField('Amount', '2');
      await pressButton('Save');

      expect(screen.getByText('10 / 10')).toBeVisible();
    });

    it('edits an entry', async () => {
      await pressButton('8, Tue 10:00');
      await fillField('Amount', '9');
      await pressButton('Save');

      expect(screen.getByText('9 / 10')).toBeVisible();
    });

    it('deletes an entry', async () => {
      await pressButton('8, Tue 10:00');
      await pressButton('Delete entry');

      expect(screen.getByText('0 / 10')).toBeVisible();
    });

    it('edits the quota of that week only', async () => {
      await pressButton('Quotas');
      await fillField('Sales quota', '8');
      await pressButton('Save');
      await goBack();

      expect(listWeekRows().slice(1)).toEqual([
        'Jan 11 – Jan 17. Sales: 8 of 8, hit',
        'Jan 4 – Jan 10. Sales: 12 of 10, hit',
      ]);
    });
  });

  describe('trends', () => {
    beforeEach(() => pressControl('radio', 'Trends'));

    async function tapSecondBar() {
      const chart = screen.getByRole('button', { name: /^Chart of weekly Sales totals/ });
      await fireEvent.press(chart, { nativeEvent: { pageX: 300 } });
    }

    it.each(['4-week average: 10', 'Best week: 12', 'Quotas hit: 1 of 2', 'Current streak: none'])(
      'shows "%s"',
      (figure) => {
        expect(screen.getByLabelText(figure)).toBeVisible();
      },
    );

    it('has a spoken summary', () => {
      expect(
        screen.getByLabelText('Chart of weekly Sales totals. Lowest 8, highest 12, latest 8.'),
      ).toBeVisible();
    });

    it("shows a tapped week's change from the week before", async () => {
      await tapSecondBar();

      expect(screen.getByText('4 less than the week before')).toBeVisible();
    });

    it('steps to the previous week', async () => {
      await tapSecondBar();
      await pressButton('Previous week');

      expect(screen.getByText('12 / 10')).toBeVisible();
    });

    it("leads to a tapped week's detail", async () => {
      await tapSecondBar();
      await pressButton('Open week Jan 11 – Jan 17');

      expect(screen.getByRole('button', { name: '8, Tue 10:00' })).toBeVisible();
    });
  });
});
