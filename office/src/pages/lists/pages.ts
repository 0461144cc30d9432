import { lazy } from 'react';
import { replace, type RouteObject } from 'react-router';
import { listPath } from '@/lib/paths';

export const listPages: RouteObject[] = [
  { path: 'lists', loader: () => replace(listPath('employees')) },
  { path: 'lists/employees', Component: lazy(() => import('./EmployeesPage')) },
  { path: 'lists/trades', Component: lazy(() => import('./TradesPage')) },
  { path: 'lists/materials', Component: lazy(() => import('./MaterialsPage')) },
  { path: 'lists/:kind/import', Component: lazy(() => import('./ImportPage')) },
];
