import { screen } from '@testing-library/react-native';
import { createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import { pressButton, renderApp } from '../../../test/render-app';

const REMINDER_TITLE = 'Keep a copy off this phone';

let app;

beforeEach(async () => {
  const database = await createTestDatabase();
  seedEntry(database, seedProject(database).statId, 1_00, '2026-12-01T10:00:00');
  app = await renderApp(database, '2027-01-05T10:00:00');
});

it('appears on the Projects list', () => {
  expect(screen.getByText(REMINDER_TITLE)).toBeVisible();
});

it('disappears when deferred', async () => {
  await pressButton('Remind me in 30 days');

  expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
});

it('disappears after an export', async () => {
  await pressButton('Export to file');
  await app.answerDialog('Share');
  await app.answerDialog('Yes');

  expect(screen.queryByText(REMINDER_TITLE)).toBeNull();
});
