import { screen } from '@testing-library/react-native';
import { createTestDatabase, seedEntry, seedProject } from '../../../test/builders';
import { fillField, pressButton, renderDashboard } from '../../../test/render-app';
import { findEntry } from '../../database/entries';

let database;
let entry;

beforeEach(async () => {
  database = await createTestDatabase();
  const { statId } = seedProject(database, { stats: [{ decimals: 0 }] });
  entry = seedEntry(database, statId, -9_60, '2027-01-04T10:00:42', 'Refund');
  await renderDashboard(database, '2027-01-04T12:00:00');
  await pressButton(/^Sales:/);
  await pressButton('-9.6, Mon 10:00, Refund');
});

it('leaves an entry with more decimals than its stat unchanged on Save', async () => {
  await pressButton('Save');

  expect(screen.queryByLabelText('Amount')).toBeNull();
  expect(findEntry(database, entry.id)).toEqual(entry);
});

it('shows the edited amount in the list', async () => {
  await fillField('Amount', '4');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: '-4, Mon 10:00, Refund' })).toBeVisible();
});

it('previews the week total without the old amount', async () => {
  await fillField('Amount', '4');

  expect(screen.getByText('Week total becomes -4')).toBeVisible();
});

it('deletes the entry and returns to the list, also from a changed form', async () => {
  await fillField('Amount', '4');

  await pressButton('Delete entry');

  expect(screen.getByText('Nothing logged yet')).toBeVisible();
});
