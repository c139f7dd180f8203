import { screen } from '@testing-library/react-native';
import { changeProject, createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import {
  fillField,
  goBack,
  pressButton,
  renderApp,
  renderDashboard,
} from '../../../test/render-app';
import { loadProjectSummaries } from '../../services/load-project-summaries';

const TUESDAY = '2027-01-05T10:00:00';

let database;
let seeded;

beforeEach(async () => {
  database = await createTestDatabase();
  seeded = seedProject(database, {
    weekStartHour: 4,
    currencyCode: 'EUR',
    stats: [{ quotaCents: 10_00 }, { name: 'Old', archived: true }],
  });
  seedEntry(database, seeded.statId, 4_00, TUESDAY);
});

it("shows a progress chip with this week's total and quota", async () => {
  await renderApp(database, TUESDAY);

  expect(screen.getByRole('button', { name: /^Cafe/ })).toHaveTextContent('CafeSales4 / 10');
});

it('shows a change after going back to the list', async () => {
  await renderDashboard(database, TUESDAY);
  await pressButton('Add 1 to Sales');

  await goBack();

  expect(screen.getByText('5 / 10')).toBeVisible();
});

it('reorders projects', async () => {
  seedProject(database, { name: 'Bar' });
  await renderApp(database, TUESDAY);

  await pressButton('Organize');
  await pressButton('Move Bar up');
  await pressButton('Done');

  expect(screen.getAllByText(/^(Cafe|Bar)$/).map((name) => name.props.children)).toEqual([
    'Bar',
    'Cafe',
  ]);
});

it("duplicates a project's setup without its entries", async () => {
  await renderApp(database, TUESDAY);

  await pressButton('Organize');
  await pressButton('Duplicate Cafe');
  await fillField('Project name', 'Kiosk');
  await pressButton('Save');

  expect(loadProjectSummaries(database, TUESDAY)).toMatchObject([
    { project: { name: 'Cafe' }, statTotals: [{ totalCents: 4_00 }] },
    {
      project: { name: 'Kiosk', weekStartHour: 4, currencyCode: 'EUR' },
      statTotals: [{ stat: { name: 'Sales' }, totalCents: 0, quotaCents: 10_00 }],
    },
  ]);
});

it("gives a duplicate made in a short week the full week's quota", async () => {
  changeProject(database, seeded.projectId, TUESDAY, () => ({ weekStartDay: 4 }));
  await renderApp(database, '2027-01-12T10:00:00');
  await pressButton('Start week');

  await pressButton('Organize');
  await pressButton('Duplicate Cafe');

  expect(screen.getByLabelText('Stat 1 quota')).toHaveDisplayValue('10');
});
