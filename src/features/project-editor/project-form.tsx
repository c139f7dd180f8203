import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Card } from '../../components/card';
import { FormScreen } from '../../components/form-screen';
import { SectionTitle } from '../../components/section-title';
import { TextField } from '../../components/text-field';
import type { ProjectDraft } from '../../domain/project-draft';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useLocale } from '../../hooks/use-locale';
import type { ProjectEditorData } from '../../services/load-project-editor';
import { CurrencyCard } from './currency-card';
import { createProjectFormSchema, toProjectFormValues } from './project-form-schema';
import { StatsSection } from './stats-section';
import { WeekSettingsCard } from './week-settings-card';

interface ProjectFormProps<Result> {
  title: string;
  data: Omit<ProjectEditorData, 'currentWeek'>;
  save: (draft: ProjectDraft) => Promise<Result>;
  onSaved?: (result: Result) => void;
  /** Actions below the fields. */
  children?: ReactNode;
}

export function ProjectForm<Result>(props: ProjectFormProps<Result>): ReactNode {
  const { title, data, save, onSaved, children } = props;
  const { languageTag } = useLocale();
  const form = useForm({
    defaultValues: toProjectFormValues(data.draft, languageTag),
    resolver: zodResolver(createProjectFormSchema(data.draft, languageTag)),
  });
  const handleSave = useFormSubmit(form, save, onSaved);

  return (
    <FormScreen title={title} onSave={handleSave}>
      <Card>
        <TextField
          control={form.control}
          name="name"
          label="Project name"
          placeholder="Your shop, team or practice"
          autoCapitalize="words"
          autoFocus={data.draft.name === ''}
        />
      </Card>
      <SectionTitle>Stats</SectionTitle>
      <StatsSection form={form} statsWithEntries={data.statsWithEntries} />
      <SectionTitle>Business week</SectionTitle>
      <WeekSettingsCard
        form={form}

        transitionStartsAt={data.transitionStartsAt}
      />
      <SectionTitle>Money</SectionTitle>
      <CurrencyCard form={form} />
      {children}
    </FormScreen>
  );
}
