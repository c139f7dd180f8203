import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import type { EntryInput } from '../../domain/entry';
import { localDateTimeSchema } from '../../domain/field-schemas';
import { formatAmount, getAmountStyle } from '../../formatting/format-amount';
import { useDatabaseQuery } from '../../hooks/use-database-query';
import { useDependencies } from '../../hooks/use-dependencies';
import { useAddEntries } from '../../hooks/use-entry-mutations';
import { useIdParameter } from '../../hooks/use-id-parameter';
import { useLocale } from '../../hooks/use-locale';
import { loadNewEntryForm, type EntryFormData } from '../../services/load-entry-form';
import { addEntry } from '../../services/write-entries';
import { EntryForm } from './entry-form';

/** The optional route parameter `at` replaces the current time as the default. */
export function NewEntryScreen(): ReactNode {
  const statId = useIdParameter('statId');
  const data = useDatabaseQuery(['new-entry', statId], (database, now) =>
    loadNewEntryForm(database, statId, now),
  );
  return data && <NewEntryForm data={data} />;
}

function NewEntryForm({ data }: { data: EntryFormData }): ReactNode {
  const { project, stat } = data;
  const { clock } = useDependencies();
  const locale = useLocale();
  const at = localDateTimeSchema.safeParse(useLocalSearchParams().at).data ?? clock.getNow().local;

  function formatUndoMessage({ amountCents }: EntryInput): string {
    const amount = formatAmount(Math.abs(amountCents), getAmountStyle(stat, project, locale));
    return amountCents < 0
      ? `Subtracted ${amount} from ${stat.name}`
      : `Added ${amount} to ${stat.name}`;
  }

  const addition = useAddEntries(
    (database, input: EntryInput, now) => [addEntry(database, input, now.utc)],
    (input) => ({ message: formatUndoMessage(input) }),
  );

  return (
    <EntryForm
      title={`Add to ${stat.name}`}
      data={data}
      defaultValues={{ isSubtraction: false, amount: '', at, note: '' }}
      save={addition.mutateAsync}
    />
  );
}
