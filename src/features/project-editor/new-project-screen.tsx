import type { ReactNode } from 'react';
import { createProjectDraft } from '../../domain/project-draft';
import { useLocale } from '../../hooks/use-locale';
import { NewProjectForm } from './new-project-form';

export function NewProjectScreen(): ReactNode {
  const { currencyCode } = useLocale();
  return <NewProjectForm draft={createProjectDraft(currencyCode)} />;
}
