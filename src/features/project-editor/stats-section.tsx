import type { ReactNode } from 'react';
import { AppText } from '../../components/app-text';
import { Button } from '../../components/button';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { FieldError } from '../../components/field-error';
import { SplitRow } from '../../components/row';
import type { StatDraft } from '../../domain/project-draft';
import type { ProjectFormApi } from './project-form-schema';
import { StatFieldsCard } from './stat-fields-card';
import { useStatList } from './use-stat-list';

interface StatsSectionProps {
  form: ProjectFormApi;
  statsWithEntries: StatDraft[];
}

export function StatsSection({ form, statsWithEntries }: StatsSectionProps): ReactNode {
  const list = useStatList(form, statsWithEntries);
  return (
    <>
      {list.activeStatKeys.map((key, index) => (
        <StatFieldsCard
          key={key}
          form={form}
          index={index}
          statCount={list.activeStatKeys.length}
          onMove={(newIndex) => list.moveStat(index, newIndex)}
          onRemove={() => void list.removeStat(index)}
        />
      ))}
      <Button label="Add stat" variant="secondary" onPress={list.addStat} />
      <FieldError message={list.limitMessage} />
      {list.archivedStats.length > 0 && (
        <Card>
          <Caption>Archived stats stay in your history.</Caption>
          {list.archivedStats.map((stat, index) => (
            <SplitRow key={stat.statId}>
              <AppText>{stat.name}</AppText>
              <Button
                label="Restore"
                spokenLabel={`Restore ${stat.name}`}
                variant="secondary"
                onPress={() => list.restoreStat(stat, index)}
              />
            </SplitRow>
          ))}
        </Card>
      )}
    </>
  );
}
