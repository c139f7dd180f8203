import Trash from 'lucide-react-native/icons/trash';
import type { ComponentProps, ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { AmountField } from '../../components/amount-field';
import { Card } from '../../components/card';
import { RadioGroup, type ChipOption } from '../../components/chip-group';
import { Field } from '../../components/field';
import { Grid, GridCell } from '../../components/grid';
import { IconButton } from '../../components/icon-button';
import { MoveButtons } from '../../components/move-buttons';
import { Row, SplitRow } from '../../components/row';
import { StatLabel } from '../../components/stat-label';
import { TextField } from '../../components/text-field';
import { spacing } from '../../components/theme';
import type { QuotaKind } from '../../domain/quota';
import { DEFAULT_DECIMALS, type StatKind } from '../../domain/stat';
import type { ProjectFormApi } from './project-form-schema';

const KIND_OPTIONS: ChipOption<StatKind>[] = [
  { value: 'count', label: 'Count' },
  { value: 'money', label: 'Money' },
];
const QUOTA_KIND_OPTIONS: ChipOption<QuotaKind>[] = [
  { value: 'minimum', label: 'At least' },
  { value: 'maximum', label: 'At most' },
];
const DECIMALS_OPTIONS = [0, 1, 2].map((value) => ({ value, label: String(value) }));

interface StatFieldsProps {
  form: ProjectFormApi;
  index: number;
}

interface StatFieldsCardProps extends StatFieldsProps {
  statCount: number;
  onMove: (newIndex: number) => void;
  onRemove: () => void;
}

export function StatFieldsCard(props: StatFieldsCardProps): ReactNode {
  const { form, index, statCount, onMove, onRemove } = props;
  const stat = useWatch({ control: form.control, name: `activeStats.${index}` });
  const heading = `Stat ${index + 1}`;
  const spokenName = stat.name.trim() || heading;

  return (
    <Card style={styles.card}>
      <SplitRow>
        <StatLabel stat={{ name: heading, color: stat.color, position: index }} />
        <Row>
          <MoveButtons itemName={spokenName} index={index} itemCount={statCount} onMove={onMove} />
          <IconButton
            icon={Trash}
            label={`Remove ${spokenName}`}
            color="danger"
            onPress={onRemove}
          />
        </Row>
      </SplitRow>
      <TextField
        control={form.control}
        name={`activeStats.${index}.name`}
        label="Name"
        aria-label={`${heading} name`}
        placeholder="Sales, customers, calls…"
      />
      <StatOptionFields form={form} index={index} />
    </Card>
  );
}

function StatOptionFields({ form: { control }, index }: StatFieldsProps): ReactNode {
  const { field: kind } = useController({ control, name: `activeStats.${index}.kind` });
  const { field: decimals } = useController({ control, name: `activeStats.${index}.decimals` });
  const { field: quotaKind } = useController({ control, name: `activeStats.${index}.quotaKind` });

  function handleKindChange(newKind: StatKind): void {
    if (newKind === kind.value) return;
    kind.onChange(newKind);
    decimals.onChange(DEFAULT_DECIMALS[newKind]);
  }

  return (
    <Grid>
      <RadioCell
        label="Unit"
        options={KIND_OPTIONS}
        value={kind.value}
        onChange={handleKindChange}
      />
      <RadioCell
        label="Decimals"
        options={DECIMALS_OPTIONS}
        value={decimals.value}
        onChange={decimals.onChange}
      />
      <RadioCell
        label="Aim for"
        options={QUOTA_KIND_OPTIONS}
        value={quotaKind.value}
        onChange={quotaKind.onChange}
      />
      <GridCell>
        <AmountField
          control={control}
          name={`activeStats.${index}.quota`}
          label="This week’s quota"
          aria-label={`Stat ${index + 1} quota`}
          placeholder="No quota"
        />
      </GridCell>
    </Grid>
  );
}

function RadioCell<Value>(props: ComponentProps<typeof RadioGroup<Value>>): ReactNode {
  return (
    <GridCell>
      <Field label={props.label}>
        <RadioGroup {...props} />
      </Field>
    </GridCell>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
