import { screen } from '@testing-library/react-native';
import { createTestDatabase, EN_US } from '../../../test/builders';
import { fillField, pressButton, pressControl, renderApp } from '../../../test/render-app';
import { loadProjectSummaries } from '../../services/load-project-summaries';

const TUESDAY = '2027-01-05T10:00:00';

let database;
let app;

beforeEach(async () => {
  database = await createTestDatabase();
  app = await renderApp(database, TUESDAY, {
    getLocale: () => ({ ...EN_US, currencyCode: 'CAD' }),
  });
  await pressButton('New project');
  await fillField('Project name', 'Cafe');
  await fillField('Stat 1 name', 'Sales');
});

async function saveProject() {
  await pressButton('Save');
  return loadProjectSummaries(database, TUESDAY)[0];
}

it('opens the dashboard with the first quota, without a setup step', async () => {
  await fillField('Stat 1 quota', '10');
  await pressButton('Save');

  expect(screen.getByText('4 more to stay on pace')).toBeVisible();
});

it("defaults to Monday 00:00, Saturday and Sunday off, and the phone's currency", async () => {
  const { project } = await saveProject();

  expect(project).toMatchObject({
    weekStartDay: 1,
    weekStartHour: 0,
    weekendDays: [0, 6],
    currencyCode: 'CAD',
  });
});

it('saves the chosen week settings', async () => {
  await pressButton('Starts on: Monday');
  await pressControl('radio', 'Thursday');
  await pressButton('Starts at: 00:00');
  await pressControl('radio', '14:00');
  await pressControl('checkbox', 'Saturday');

  const { project } = await saveProject();

  expect(project).toMatchObject({ weekStartDay: 4, weekStartHour: 14, weekendDays: [0] });
});

it('gives a money stat 2 decimals', async () => {
  await pressControl('radio', 'Money');

  const { statTotals } = await saveProject();

  expect(statTotals[0].stat).toMatchObject({ kind: 'money', decimals: 2 });
});

it('saves "At most" as a maximum quota', async () => {
  await pressControl('radio', 'At most');
  await fillField('Stat 1 quota', '10');
  await pressButton('Save');

  expect(screen.getByText('/ at most 10')).toBeVisible();
});

it.each([
  ['Project name', '  ', 'Enter a project name'],
  ['Project name', 'a'.repeat(41), 'Use 40 characters or fewer'],
  ['Stat 1 name', '', 'Enter a stat name'],
  ['Stat 1 quota', '-1', 'Enter 0 or more, or leave it empty'],
  ['Stat 1 quota', 'ten', 'Enter a number, such as 1250'],
  ['Currency code', '$', 'Enter a 3-letter currency code, such as USD or EUR'],
])('keeps %s "%s" and says "%s"', async (label, text, expectedMessage) => {
  await fillField(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(label)).toHaveProp('value', text);
});

it('shows the errors of all fields at once', async () => {
  await fillField('Stat 1 name', '');
  await fillField('Stat 1 quota', 'ten');

  await pressButton('Save');

  expect(screen.getAllByRole('alert')).toHaveLength(2);
});

it('requires one working day', async () => {
  for (const weekday of ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday']) {
    await pressControl('checkbox', weekday);
  }

  expect(screen.getByRole('alert')).toHaveTextContent('Keep at least one working day');
});

it('opens the dashboard if the week ends between the last minute tick and Save', async () => {
  app.clock.setNow('2027-01-11T00:00:00');

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Sales: 0' })).toBeVisible();
});
