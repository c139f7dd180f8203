import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { createTestDatabase, seedProject } from '../../../test/builders';
import { goBack, pressButton, pressRepeatedly, renderDashboard } from '../../../test/render-app';
import { listEntries } from '../../database/entries';

let database;
let weekId;
let statId;
let app;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ weekId, statId } = seedProject(database, { stats: [{ name: 'Calls' }, { kind: 'money' }] }));
  app = await renderDashboard(database, '2027-01-05T10:00:00');
});

it('adds twenty entries for twenty quick taps', async () => {
  await pressRepeatedly('Add 1 to Calls', 20);

  expect(listEntries(database, weekId, statId)).toHaveLength(20);
});

it('offers no increment for money', () => {
  expect(screen.queryByRole('button', { name: 'Add 1 to Sales' })).toBeNull();
});

describe('one tap on +1', () => {
  beforeEach(() => pressButton('Add 1 to Calls'));

  it('logs a count', () => {
    expect(screen.getByRole('button', { name: 'Calls: 1' })).toBeVisible();
  });

  it('plays a haptic', () => {
    expect(app.playHaptic).toHaveBeenCalledTimes(1);
  });

  it('is announced to screen readers', () => {
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Added 1 to Calls. Undo is available.',
    );
  });

  it('survives an Undo of the next tap', async () => {
    await pressButton('Add 1 to Calls');
    await pressButton('Undo');

    expect(screen.getByRole('button', { name: 'Calls: 1' })).toBeVisible();
  });

  it('offers Undo only until a timeout', async () => {
    await app.waitUntil('2027-01-05T10:01:00');

    expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  });

  it('does not hide the footer of the previous screen', async () => {
    await goBack();

    expect(screen.getByRole('button', { name: 'New project' })).toBeVisible();
  });

  it('does not hide the footer of the next screen', async () => {
    await pressButton('Calls: 1');

    expect(screen.getByRole('button', { name: 'Add to Calls' })).toBeVisible();
  });
});
