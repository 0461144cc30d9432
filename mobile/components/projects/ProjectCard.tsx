import type { Project } from '@triplicate/domain/projects/project';
import { Pressable } from 'react-native';
import { ProjectFacts } from './ProjectFacts';
import { TeamAvatars } from './TeamAvatars';

export function ProjectCard({ project, onPress }: { project: Project; onPress(): void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="m-1.5 grow justify-between gap-3 rounded-card bg-card p-4 active:opacity-70"
    >
      <ProjectFacts project={project} />
      <TeamAvatars project={project} />
    </Pressable>
  );
}
