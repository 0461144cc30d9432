import { lazy } from 'react';
import type { RouteObject } from 'react-router';

export const formPages: RouteObject[] = [
  { path: 'forms', Component: lazy(() => import('./FormsPage')) },
  { path: 'forms/:id', Component: lazy(() => import('./FormPage')) },
];
