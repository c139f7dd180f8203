import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { AppText } from '../../components/app-text';
import { Caption } from '../../components/caption';
import { Card } from '../../components/card';
import { IconButton } from '../../components/icon-button';
import { MoveButtons } from '../../components/move-buttons';
import { Row, SplitRow } from '../../components/row';
import type { Project } from '../../domain/project';
import { useDatabaseMutation } from '../../hooks/use-database-mutation';
import { moveProject } from '../../services/write-projects';

interface ProjectOrganizerProps {
  projects: Project[];
  onDuplicate: (projectId: number) => void;
}

export function ProjectOrganizer({ projects, onDuplicate }: ProjectOrganizerProps): ReactNode {
  const move = useDatabaseMutation(moveProject);
  return (
    <>
      {projects.map((project, index) => (
        <Card key={project.id}>
          <SplitRow>
            <AppText variant="strong">{project.name}</AppText>
            <Row>
              <MoveButtons
                itemName={project.name}
                index={index}
                itemCount={projects.length}
                onMove={(newIndex) => move.mutate({ projectId: project.id, newIndex })}
              />
              <IconButton
                icon={Copy}
                label={`Duplicate ${project.name}`}
                onPress={() => onDuplicate(project.id)}
              />
            </Row>
          </SplitRow>
        </Card>
      ))}
      <Caption align="center">
        A duplicate has the same stats, quotas and week, without the entries.
      </Caption>
    </>
  );
}
