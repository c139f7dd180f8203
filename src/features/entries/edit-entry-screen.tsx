import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import type { EntryInput } from '../../domain/entry';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDependencies } from '../../hooks/use-dependencies';
import { useRemoveEntry } from '../../hooks/use-entry-mutations';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { useLocale } from '../../hooks/use-locale';
import { loadEditEntryForm } from '../../services/load-entry-form';
import { editEntry } from '../../services/write-entries';
import { EntryForm } from './entry-form';
import { toEntryFormValues } from './entry-form-schema';

export function EditEntryScreen(): ReactNode {
  const entryId = useIdParameter('entryId');
  const { playHaptic } = useDependencies();
  const { languageTag } = useLocale();
  const data = useDatabaseQuery(['edit-entry', entryId], (database, now) =>
    loadEditEntryForm(database, entryId, now),
  );
  const edit = useDatabaseMutation(
    (database, input: EntryInput) => editEntry(database, entryId, input),
    () => void playHaptic(),
  );
  const removal = useRemoveEntry();
  if (!data) return null;

  return (
    <EntryForm
      title={`Edit ${data.stat.name}`}
      data={data}
      defaultValues={toEntryFormValues(data.entry, languageTag)}
      save={edit.mutateAsync}
    >
      <Button
        label="Delete entry"
        variant="destructive"
        onPress={() => removal.mutate(data.entry)}
      />
    </EntryForm>
  );
}
