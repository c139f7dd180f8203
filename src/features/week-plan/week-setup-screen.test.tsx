import { screen } from '@testing-library/react-native';
import { changeProject, createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import {
  fillField,
  goBack,
  pressButton,
  pressControl,
  renderApp,
  renderDashboard,
} from '../../../test/render-app';

const TUESDAY = '2027-01-05T10:00:00';
const NEXT_TUESDAY = '2027-01-12T10:00:00';

let database;
let projectId;
let statId;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ projectId, statId } = seedProject(database, { stats: [{ quotaCents: 100_00 }] }));
  seedEntry(database, statId, 61_00, '2026-12-29T10:00:00');
  seedEntry(database, statId, 80_00, TUESDAY);
});

describe('when setup is open', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(database, NEXT_TUESDAY);
  });

  it('marks a missed quota', () => {
    expect(screen.getByText('Missed')).toBeVisible();
  });

  it.each([
    [/^Last week’s total/, '80'],
    [/^4-week average/, '71'],
  ])('fills the quota from the suggestion %s', async (suggestion, expectedQuota) => {
    await pressButton(suggestion);

    expect(screen.getByLabelText('Sales quota')).toHaveDisplayValue(expectedQuota);
  });

  it("keeps last week's quota on Skip, after asking about typed text", async () => {
    await fillField('Sales quota', '5');
    await pressButton('Skip');
    await app.answerDialog('Discard');

    expect(screen.getByText('0 / 100')).toBeVisible();
  });

  it('treats Back as Skip and does not ask again', async () => {
    await goBack();
    await app.resumeAt('2027-01-13T10:00:00');

    expect(screen.getByText('0 / 100')).toBeVisible();
  });

  it('stays open with an invalid quota', async () => {
    await fillField('Sales quota', '-5');
    await pressButton('Start week');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 or more, or leave it empty');
  });

  it('saves days off for the new week', async () => {
    await pressControl('checkbox', 'Monday');
    await pressButton('Start week');
    await pressButton(/^Cafe/);

    expect(screen.getByText('25 more to stay on pace')).toBeVisible();
  });

  describe('Add to last week', () => {
    beforeEach(async () => {
      await fillField('Sales quota', '120');
      await pressButton('Add to last week’s Sales');
      await fillField('Amount', '25');
    });

    it('defaults to the last working day', () => {
      expect(screen.getByText('Counts for Friday, last week')).toBeVisible();
    });

    it("updates last week's total", async () => {
      await pressButton('Save');

      expect(screen.getByText('105 / 100')).toBeVisible();
    });

    it('keeps the typed quota', async () => {
      await pressButton('Save');

      expect(screen.getByLabelText('Sales quota')).toHaveDisplayValue('120');
    });
  });
});

describe('when the boundary passes under an open form', () => {
  beforeEach(async () => {
    const app = await renderDashboard(database, '2027-01-10T23:59:00');
    await pressButton('Add to Sales');
    await fillField('Amount', '5');
    await app.waitUntil('2027-01-11T00:00:00');
  });

  it('does not open over the form', () => {
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });

  it('opens after the form is saved', async () => {
    await pressButton('Save');

    expect(screen.getByText('85 / 100')).toBeVisible();
  });
});

describe('when the boundary passes during an import', () => {
  let app;

  beforeEach(async () => {
    app = await renderApp(database, '2027-01-10T23:59:00');
    await pressButton('Settings');
    await pressButton('Import from file');
    await app.resumeAt('2027-01-11T00:00:00');
  });

  it('does not open during the import', () => {
    expect(screen.queryByRole('button', { name: 'Start week' })).toBeNull();
  });

  it('opens after the import is cancelled', async () => {
    await app.pickFile(null);

    expect(screen.getByRole('button', { name: 'Start week' })).toBeVisible();
  });
});

it('still asks after an unchanged editor is saved in a new transition week', async () => {
  changeProject(database, projectId, TUESDAY, () => ({ weekStartDay: 4 }));
  const app = await renderDashboard(database, TUESDAY);
  await pressButton('Edit');
  await app.resumeAt(NEXT_TUESDAY);

  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Start week' })).toBeVisible();
});

it('prefills the prorated quota in a transition week', async () => {
  changeProject(database, projectId, TUESDAY, () => ({ weekStartDay: 4, weekStartHour: 14 }));

  await renderApp(database, NEXT_TUESDAY);

  expect(screen.getByLabelText('Sales quota')).toHaveDisplayValue('60');
});

it('starts a transition week of only weekend days', async () => {
  changeProject(database, projectId, TUESDAY, () => ({ weekStartDay: 3, weekendDays: [1, 2] }));
  await renderApp(database, NEXT_TUESDAY);

  await pressButton('Start week');

  expect(screen.getByRole('button', { name: 'Cafe. Sales: 0' })).toBeVisible();
});
