import { lazy } from 'react';
import type { RouteObject } from 'react-router';

export const companyPages: RouteObject[] = [
  { path: 'company', Component: lazy(() => import('./CompanyPage')) },
  { path: 'people', Component: lazy(() => import('./PeoplePage')) },
];
