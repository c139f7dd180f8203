import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, type ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Card } from '../../components/card';
import { FormScreen } from '../../components/form-screen';
import { TextField } from '../../components/text-field';
import type { Entry, EntryInput } from '../../domain/entry';
import { getAmountStyle } from '../../formatting/format-amount';
import { useDatabase } from '../../hooks/use-database';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useLocale } from '../../hooks/use-locale';
import { loadEntryPreview, type EntryFormData } from '../../services/load-entry-form';
import { EntryAmountCard } from './entry-amount-card';
import { createEntryFormSchema, type EntryFormValues } from './entry-form-schema';
import { EntryTimeCard } from './entry-time-card';

interface EntryFormProps {
  title: string;
  data: EntryFormData & { entry?: Entry };
  defaultValues: EntryFormValues;
  save: (input: EntryInput) => Promise<unknown>;
  /** Actions below the fields. */
  children?: ReactNode;
}

export function EntryForm({
  title,
  data,
  defaultValues,
  save,
  children,
}: EntryFormProps): ReactNode {
  const { project, stat, entry } = data;
  const database = useDatabase();
  const locale = useLocale();
  const form = useForm({
    defaultValues,
    resolver: zodResolver(createEntryFormSchema(data, entry, locale.languageTag)),
  });
  const handleSave = useFormSubmit(form, save);

  // Not a query: a refresh after Save would count the amount twice while the sheet closes.
  const at = useWatch({ control: form.control, name: 'at' });
  const preview = useMemo(
    () => loadEntryPreview(database, stat, at, entry),
    [database, stat, at, entry],
  );

  return (
    <FormScreen title={title} onSave={handleSave}>
      <EntryAmountCard
        control={form.control}
        preview={preview}
        amountStyle={getAmountStyle(stat, project, locale)}
        onSubmit={handleSave}
      />
      <EntryTimeCard control={form.control} preview={preview} data={data} />
      <Card>
        <TextField control={form.control} name="note" label="Note (optional)" />
      </Card>
      {children}
    </FormScreen>
  );
}
