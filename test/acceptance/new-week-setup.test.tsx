import { screen } from '@testing-library/react-native';
import { createTestDatabase, seedEntry, seedProject } from '../builders';
import {
  fillField,
  pressButton,
  renderApp,
  renderDashboard,
  waitMilliseconds,
} from '../render-app';

const SUNDAY_NIGHT = '2027-01-10T23:59:00';
const NEXT_MONDAY = '2027-01-11T00:00:00';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
  const { statId } = seedProject(database, { stats: [{ quotaCents: 10_00 }] });
  seedEntry(database, statId, 12_00, '2027-01-05T10:00:00');
});

async function launchAfterBoundary() {
  await renderApp(database, NEXT_MONDAY);
}

async function crossBoundaryInBackground() {
  const app = await renderApp(database, SUNDAY_NIGHT);
  await app.resumeAt(NEXT_MONDAY);
}

async function crossBoundaryOnDashboard() {
  const app = await renderDashboard(database, SUNDAY_NIGHT);
  await app.waitUntil(NEXT_MONDAY);
}

describe.each([
  ['at launch', launchAfterBoundary],
  ['when the boundary passes in the background', crossBoundaryInBackground],
  ['when the boundary passes with the dashboard open', crossBoundaryOnDashboard],
])('7. New-week setup %s', (_situation, crossBoundary) => {
  beforeEach(crossBoundary);

  it("shows last week's total against its quota, with a mark", () => {
    expect(screen.getByText('12 / 10')).toBeVisible();
    expect(screen.getByText('Hit')).toBeVisible();
  });

  it("prefills last week's quota", () => {
    expect(screen.getByLabelText('Sales quota')).toHaveDisplayValue('10');
  });

  it('saves the quota on Start week', async () => {
    await fillField('Sales quota', '15');
    await pressButton('Start week');

    expect(screen.getByRole('button', { name: /Sales: 0 of 15/ })).toBeVisible();
  });
});

describe('7. New-week setup after five missed weeks', () => {
  beforeEach(async () => {
    await renderApp(database, '2027-02-16T10:00:00');
  });

  it('says that nothing was logged last week', () => {
    expect(screen.getByText('Nothing logged')).toBeVisible();
  });

  it('asks once and carries the quota over', async () => {
    await pressButton('Start week');

    expect(screen.getByRole('button', { name: 'Cafe. Sales: 0 of 10' })).toBeVisible();
  });
});

describe('7. New-week setup with two projects due', () => {
  beforeEach(async () => {
    seedProject(database, { name: 'Bar', stats: [{ name: 'Tabs', quotaCents: 50_00 }] });
    await renderApp(database, NEXT_MONDAY);
  });

  it('starts with the first project', () => {
    expect(screen.getByText('Project 1 of 2')).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Cafe' })).toBeVisible();
  });

  it('continues with the second project', async () => {
    await pressButton('Start week');

    expect(screen.getByText('Project 2 of 2')).toBeVisible();
    expect(screen.getByLabelText('Tabs quota')).toHaveDisplayValue('50');
  });

  it('does not answer the second project on a double tap', async () => {
    await pressButton('Start week');
    await pressButton('Start week');

    expect(screen.getByText('Project 2 of 2')).toBeVisible();
  });

  it('saves the quotas of both', async () => {
    await fillField('Sales quota', '11');
    await pressButton('Start week');
    await waitMilliseconds(1000);
    await fillField('Tabs quota', '55');
    await pressButton('Start week');

    expect(screen.getByText('0 / 11')).toBeVisible();
    expect(screen.getByText('0 / 55')).toBeVisible();
  });
});
