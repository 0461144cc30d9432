import type { Viewer } from '@triplicate/domain/auth/access';
import { createContext, use } from 'react';

export const ViewerContext = createContext<Viewer | null>(null);

export function useViewer(): Viewer {
  const viewer = use(ViewerContext);
  if (!viewer) throw new Error('useViewer was called outside the shell');
  return viewer;
}
