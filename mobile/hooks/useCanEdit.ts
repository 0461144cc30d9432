import { mayEdit } from '@triplicate/domain/sync/editing';
import { useViewer } from '@/context/ViewerContext';
import { useProject } from './useProjects';
import { useUnsent } from './useSync';

interface AuthoredRecord {
  id: string;
  projectId: string;
  createdBy: string;
}

export function useCanEdit(record: AuthoredRecord, isUnfinished: boolean): boolean {
  const isAuthor = useViewer().user.id === record.createdBy;
  const isRefused = useUnsent(record.id)?.refused ?? false;
  const project = useProject(record.projectId);

  return mayEdit({ isAuthor, isUnfinished, isRefused, project });
}
