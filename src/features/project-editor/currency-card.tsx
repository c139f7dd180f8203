import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { TextField } from '../../components/text-field';
import { currencyCodeSchema } from '../../domain/field-schemas';
import { formatAmount } from '../../formatting/format-amount';
import { useLocale } from '../../hooks/use-locale';
import type { ProjectFormApi } from './project-form-schema';

const EXAMPLE_CENTS = 1250_50;

export function CurrencyCard({ form: { control } }: { form: ProjectFormApi }): ReactNode {
  const { languageTag } = useLocale();
  const currencyCode = currencyCodeSchema.safeParse(
    useWatch({ control, name: 'currencyCode' }),
  ).data;
  return (
    <Card>
      <TextField
        control={control}
        name="currencyCode"
        label="Currency code"
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
      />
      {currencyCode !== undefined && (
        <Caption>
          Amounts look like{' '}
          {formatAmount(EXAMPLE_CENTS, { languageTag, currencyCode, decimals: 2 })}
        </Caption>
      )}
    </Card>
  );
}
