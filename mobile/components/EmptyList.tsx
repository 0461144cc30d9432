import type { ComponentType } from 'react';
import { useIsOpenProject } from '@/hooks/useProjects';
import type { ArtProps } from './Artwork';
import { EmptyState } from './EmptyState';

interface Props {
  projectId: string;
  /** What the list holds, in the plural. */
  what: string;
  howToStart: string;
  filtered?: boolean;
  art?: ComponentType<ArtProps>;
}

/** Says why a project's list has no rows. */
export function EmptyList({ projectId, what, howToStart, filtered, art }: Props) {
  const projectIsOpen = useIsOpenProject(projectId);

  if (filtered) {
    return (
      <EmptyState art={art} title={`No ${what} match`} message="Change the filter to see more." />
    );
  }
  if (!projectIsOpen) {
    return <EmptyState art={art} title={`No ${what}`} message="This project closed without any." />;
  }
  return <EmptyState art={art} title={`No ${what} yet`} message={howToStart} />;
}
