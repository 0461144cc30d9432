import { lazy } from 'react';
import type { RouteObject } from 'react-router';

export const timecardPages: RouteObject[] = [
  { path: 'timecards', Component: lazy(() => import('./WeekPage')) },
  { path: 'timecards/cards', Component: lazy(() => import('./CardsPage')) },
  { path: 'timecards/payroll', Component: lazy(() => import('./PayrollPage')) },
  { path: 'timecards/:id', Component: lazy(() => import('./TimecardPage')) },
];
