import type { Project } from '@triplicate/domain/projects/project';
import { listActivePeople } from '@/lib/company/queries';
import { findProject, listProjects } from '@/lib/projects/queries';
import { useLocal } from './useLocal';

export function useProjects() {
  return useLocal(['project'], ['projects'], listProjects);
}

/** Null once the user has been taken off it. */
export function useProject(id: string) {
  return useLocal(['project'], ['project', id], (db) => findProject(db, id));
}

/** Whether new work can start on it. A closed project is read-only. */
export function useIsOpenProject(id: string): boolean {
  return useProject(id)?.status === 'active';
}

export function usePeople() {
  return useLocal(['person'], ['people'], listActivePeople);
}

export function useTeam(project: Project | null) {
  return usePeople().filter((person) => project?.teamIds.includes(person.id));
}
