import { screen } from '@testing-library/react-native';
import { createTestDatabase, seedProject } from '../../../test/builders';
import { fillField, pressButton, pressControl, renderDashboard } from '../../../test/render-app';

let app;

beforeEach(async () => {
  const database = await createTestDatabase();
  seedProject(database, { stats: [{ quotaCents: 100_00 }] });
  app = await renderDashboard(database, '2027-01-05T10:00:00');
  await pressButton('Days off this week. Saturday, Sunday');
});

async function toggleDaysAndSave(weekdays) {
  for (const weekday of weekdays) await pressControl('checkbox', weekday);
  await pressButton('Save');
}

describe('with Monday also off', () => {
  beforeEach(() => toggleDaysAndSave(['Monday']));

  it('expects 25 of 100 on Tuesday', () => {
    expect(screen.getByText('25 more to stay on pace')).toBeVisible();
  });

  it('is back to normal next week', async () => {
    await app.resumeAt('2027-01-12T10:00:00');
    await pressButton('Skip');

    expect(screen.getByText('40 more to stay on pace')).toBeVisible();
  });

  it('keeps the day off when the project is renamed', async () => {
    await pressButton('Edit');
    await fillField('Project name', 'Bakery');
    await pressButton('Save');

    expect(screen.getByText('25 more to stay on pace')).toBeVisible();
  });
});

it('spreads the quota over an extra open day', async () => {
  await toggleDaysAndSave(['Saturday']);

  expect(screen.getByText('34 more to stay on pace')).toBeVisible();
});

it('requires one working day', async () => {
  await toggleDaysAndSave(['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']);

  expect(screen.getByRole('alert')).toHaveTextContent('Keep at least one working day');
});
