import { lazy } from 'react';
import type { RouteObject } from 'react-router';

export const templatePages: RouteObject[] = [
  { path: 'templates', Component: lazy(() => import('./TemplatesPage')) },
  { path: 'templates/new', Component: lazy(() => import('./NewTemplatePage')) },
  { path: 'templates/:id/:version?', Component: lazy(() => import('./TemplatePage')) },
];
