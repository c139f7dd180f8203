import { screen } from '@testing-library/react-native';
import { createTestDatabase, seedProject } from '../../../test/builders';
import { openRoute, renderApp, renderDashboard } from '../../../test/render-app';
import { listWeeks } from '../../database/weeks';

const MONDAY_NIGHT = '2027-01-04T23:59:30';

let database;
let projectId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ projectId } = seedProject(database, { stats: [{ quotaCents: 10_00 }] }));
});

it('follows a slot boundary within a minute while the app stays open', async () => {
  const app = await renderDashboard(database, MONDAY_NIGHT);

  await app.waitUntil('2027-01-05T00:00:00');

  expect(screen.getByText('4 more to stay on pace')).toBeVisible();
});

it('reads the clock on return to the foreground', async () => {
  const app = await renderDashboard(database, MONDAY_NIGHT);

  await app.resumeAt('2027-01-06T09:00:00');

  expect(screen.getByText('6 more to stay on pace')).toBeVisible();
});

describe.each(['1999-12-31T23:59:59', '2100-01-01T00:00:00'])('with the clock at %s', (now) => {
  it('asks the owner to check the date', async () => {
    await renderApp(database, now);

    expect(screen.getByText('Check your phone’s date')).toBeVisible();
  });

  it('creates no weeks', async () => {
    await renderApp(database, now);

    expect(listWeeks(database, projectId)).toHaveLength(1);
  });
});

it('opens once a wrong date is corrected', async () => {
  const app = await renderApp(database, '1970-01-01T12:00:00');

  await app.resumeAt(MONDAY_NIGHT);

  expect(screen.getByText('Cafe')).toBeVisible();
});

it.each(['/unknown', '/projects/99', '/projects/abc/history', '/forms/edit-entry?entryId=99'])(
  'returns to the Projects list from the link %s',
  async (route) => {
    await renderApp(database, MONDAY_NIGHT);

    await openRoute(route);

    expect(screen.getByRole('button', { name: 'New project' })).toBeVisible();
  },
);
