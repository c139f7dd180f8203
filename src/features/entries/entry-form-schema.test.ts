import { createEntryFormSchema, toEntryFormValues } from './entry-form-schema';

it('accepts the unchanged time of an entry that a wrong date put in a future week', () => {
  const entry = { amountCents: 5_00, at: '2030-01-01T10:00:00', note: '' };
  const data = { stat: { decimals: 0 }, currentWeek: { endsAt: '2027-01-11T00:00:00' } };

  const input = createEntryFormSchema(data, entry, 'en-US').parse(
    toEntryFormValues(entry, 'en-US'),
  );

  expect(input).toEqual(entry);
});
