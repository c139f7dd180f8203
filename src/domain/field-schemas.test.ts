import {
  localDateTimeSchema,
  noteSchema,
  projectNameSchema,
  statNameSchema,
  weekendDaysSchema,
} from './field-schemas';

describe.each([
  ['projectNameSchema', 40, projectNameSchema],
  ['statNameSchema', 24, statNameSchema],
  ['noteSchema', 80, noteSchema],
])('%s with a limit of %d', (_name, maxLength, schema) => {
  it('counts code points after trimming', () => {
    expect(schema.parse(` ${'🍰'.repeat(maxLength)} `)).toBe('🍰'.repeat(maxLength));
  });

  it('rejects one character more', () => {
    expect(schema.safeParse('a'.repeat(maxLength + 1)).success).toBe(false);
  });

  it('rejects NUL', () => {
    expect(schema.safeParse('a\0b').success).toBe(false);
  });
});

it('sorts and deduplicates weekend days', () => {
  expect(weekendDaysSchema.parse([6, 0, 6])).toEqual([0, 6]);
});

it.each(['2027-02-30T10:00:00', '2027-01-04T24:00:00', '2027-01-04T10:00:00Z', '2027-01-04'])(
  'rejects %s as a local date-time',
  (text) => {
    expect(localDateTimeSchema.safeParse(text).success).toBe(false);
  },
);
