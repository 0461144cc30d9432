import type { Viewer } from '@triplicate/domain/auth/access';
import { createContext, use } from 'react';

export const ViewerContext = createContext<Viewer | null>(null);

/** The signed-in user and their company. */
export function useViewer(): Viewer {
  const viewer = use(ViewerContext);
  if (!viewer) throw new Error('useViewer was called before the company was known');
  return viewer;
}
