import type { ReactNode } from 'react';
import { Button } from '../../components/button';
import { openNewEntry } from '../../components/open-new-entry';
import { Row } from '../../components/row';
import type { Stat } from '../../domain/stat';
import { useAddEntries } from '../../hooks/use-entry-mutations';
import { incrementStat } from '../../services/write-entries';

export function AddButtons({ stat }: { stat: Stat }): ReactNode {
  const increment = useAddEntries(
    (database, statId: number, now) => [incrementStat(database, statId, now)],
    () => ({ message: `Added 1 to ${stat.name}`, shouldReplaceFooter: true }),
  );

  return (
    <Row>
      {stat.kind === 'count' && (
        <Button
          label="+1"
          spokenLabel={`Add 1 to ${stat.name}`}
          variant="secondary"
          onPress={() => increment.mutate(stat.id)}
        />
      )}
      <Button
        label="+ Add"
        spokenLabel={`Add to ${stat.name}`}
        variant="secondary"
        onPress={() => openNewEntry(stat.id)}
      />
    </Row>
  );
}
