import { createProjectDraft, createStatDraft } from '../../domain/project-draft';
import { createProjectFormSchema, toProjectFormValues } from './project-form-schema';

it('saves a prefilled quota unchanged although it has more decimals than its stat', () => {
  const stat = { ...createStatDraft(), statId: 1, name: 'Hours', decimals: 0, quotaCents: 9_60 };
  const draft = { ...createProjectDraft('EUR'), name: 'Cafe', stats: [stat] };

  const savedDraft = createProjectFormSchema(draft, 'de-DE').parse(
    toProjectFormValues(draft, 'de-DE'),
  );

  expect(savedDraft).toEqual(draft);
});
