import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Caption } from '../../components/caption';
import { Grid, GridCell } from '../../components/grid';
import { LinkCard } from '../../components/link-card';
import { ProgressBar } from '../../components/progress-bar';
import { StatLabel } from '../../components/stat-label';
import {
  formatProgress,
  formatSpokenProgress,
  getAmountStyle,
} from '../../formatting/format-amount';
import { useLocale } from '../../hooks/use-locale';
import type { ProjectSummary } from '../../services/load-project-summaries';

export function ProjectCard({ summary }: { summary: ProjectSummary }): ReactNode {
  const { project, statTotals } = summary;
  const locale = useLocale();
  const chips = statTotals.map((statTotal) => ({
    statTotal,
    amountStyle: getAmountStyle(statTotal.stat, project, locale),
  }));

  return (
    <LinkCard
      title={project.name}
      spokenDetails={chips.map((chip) => formatSpokenProgress(chip.statTotal, chip.amountStyle))}
      onPress={() => router.navigate(`/projects/${project.id}`)}
    >
      <Grid>
        {chips.length === 0 && <Caption>No stats yet</Caption>}
        {chips.map(({ statTotal, amountStyle }) => (
          <GridCell key={statTotal.stat.id}>
            <StatLabel stat={statTotal.stat} />
            <Caption>{formatProgress(statTotal, amountStyle)}</Caption>
            <ProgressBar statTotal={statTotal} />
          </GridCell>
        ))}
      </Grid>
    </LinkCard>
  );
}
