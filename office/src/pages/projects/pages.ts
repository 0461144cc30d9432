import { lazy } from 'react';
import type { RouteObject } from 'react-router';

export const projectPages: RouteObject[] = [
  { path: 'projects', Component: lazy(() => import('./ProjectsPage')) },
  { path: 'projects/:id', Component: lazy(() => import('./ProjectPage')) },
];
