import { screen } from '@testing-library/react-native';
import { createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import {
  fillField,
  pressButton,
  pressControl,
  pressRepeatedly,
  renderDashboard,
} from '../../../test/render-app';
import { listEntries } from '../../database/entries';

const WEDNESDAY = '2027-01-06T14:50:20';

let database;
let weekId;
let statId;
let app;

beforeEach(async () => {
  database = await createTestDatabase();
  ({ weekId, statId } = seedProject(database, { weekStartHour: 4 }));
  seedEntry(database, statId, 10_00, '2027-01-04T10:00:00');
  app = await renderDashboard(database, WEDNESDAY);
  await pressButton('Add to Sales');
});

function getNewestEntry() {
  return listEntries(database, weekId, statId)[0];
}

it('focuses the amount', () => {
  expect(screen.getByLabelText('Amount')).toHaveProp('autoFocus', true);
});

it('stops selecting the amount once the owner has typed', async () => {
  await fillField('Amount', '5');

  expect(screen.getByLabelText('Amount')).toHaveProp('selectTextOnFocus', false);
});

it('saves the amount and note at the current time', async () => {
  await fillField('Amount', '1,234');
  await fillField('Note (optional)', ' Wedding ');
  await pressButton('Save');

  expect(getNewestEntry()).toMatchObject({ amountCents: 1234_00, at: WEDNESDAY, note: 'Wedding' });
});

it.each([
  ['Subtract', '3'],
  ['Subtract', '-3'],
  ['Add', '-3'],
])('saves a negative amount for %s and "%s"', async (sign, amount) => {
  await pressControl('radio', sign);
  await fillField('Amount', amount);
  await pressButton('Save');

  expect(getNewestEntry().amountCents).toBe(-3_00);
});

it('previews the week total', async () => {
  await fillField('Amount', '5');

  expect(screen.getByText('Week total becomes 15')).toBeVisible();
});

it('offers Undo only until another form opens', async () => {
  await fillField('Amount', '5');
  await pressButton('Save');

  await pressButton('Enter day totals');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

it('creates one entry on a double tap on Save', async () => {
  await fillField('Amount', '5');

  await pressRepeatedly('Save', 2);

  expect(screen.getByRole('button', { name: 'Sales: 15' })).toBeVisible();
});

it.each([
  ['Amount', '', 'Enter an amount'],
  ['Amount', '1.234', 'Enter a number, such as 1250'],
  ['Amount', '1.5', 'Enter a whole number'],
  ['Amount', '1000000001', 'Enter an amount up to 1,000,000,000'],
  ['Date', '2027-01-11', 'Pick a time in this week or an earlier one'],
  ['Date', '1999-12-31', 'Pick a date in 2000 or later'],
  ['Note (optional)', 'a'.repeat(81), 'Use 80 characters or fewer'],
])('keeps %s "%s" and says "%s"', async (label, text, expectedMessage) => {
  await fillField('Amount', '5');
  await fillField(label, text);

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
});

describe('day chips', () => {
  it("offer this week's days so far", () => {
    expect(screen.getByLabelText('Day')).toHaveTextContent('MonTueToday');
  });

  it("give an earlier day its slot's start", async () => {
    await fillField('Amount', '5');
    await pressControl('radio', 'Tuesday');
    await pressButton('Save');

    expect(getNewestEntry().at).toBe('2027-01-05T04:00:00');
  });
});

it.each([
  ['2027-01-06', '01:00:00', 'Counts for Tuesday, this week'],
  ['2027-01-04', '03:00:00', 'Counts for Sunday, last week'],
  ['2026-12-15', '12:00:00', 'Counts for Tuesday, week of Dec 14, 2026'],
])('says for %s %s: "%s"', async (date, time, expectedText) => {
  await fillField('Date', date);
  await fillField('Time', time);

  expect(screen.getByText(expectedText)).toBeVisible();
});

describe('when the write fails', () => {
  beforeEach(async () => {
    await fillField('Amount', '5');
    jest.spyOn(database, 'run').mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });
    await pressButton('Save');
  });

  it('says what happened', () => {
    expect(app.dialogs.getOpenDialog().message).toMatch(/^Your phone’s storage is full/);
  });

  it('keeps the input for a second attempt', async () => {
    await app.answerDialog('OK');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Sales: 15' })).toBeVisible();
  });
});

describe('Cancel', () => {
  it('closes an unchanged form at once', async () => {
    await pressButton('Cancel');

    expect(screen.queryByLabelText('Amount')).toBeNull();
  });

  it('keeps a changed form on Keep editing', async () => {
    await fillField('Amount', '5');
    await pressButton('Cancel');
    await app.answerDialog('Keep editing');

    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('5');
  });

  it('closes a changed form unsaved on Discard', async () => {
    await fillField('Amount', '5');
    await pressButton('Cancel');
    await app.answerDialog('Discard');

    expect(screen.getByRole('button', { name: 'Sales: 10' })).toBeVisible();
  });
});
