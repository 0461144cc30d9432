import type { Project } from '../projects/project.ts';

interface Standing {
  isAuthor: boolean;
  /** By its status: a draft, an open ticket, or something that was rejected. */
  isUnfinished: boolean;
  isRefused: boolean;
  /** Null on a phone that has lost it. */
  project: Project | null;
}

export function mayEdit({ isAuthor, isUnfinished, isRefused, project }: Standing): boolean {
  if (!isAuthor) return false;
  // A submit that the server refused never happened, so its author can still correct it.
  if (isRefused) return true;
  return isUnfinished && project?.status !== 'closed';
}
