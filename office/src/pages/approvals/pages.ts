import { lazy } from 'react';
import type { RouteObject } from 'react-router';

const ApprovalsPage = lazy(() => import('./ApprovalsPage'));

export const approvalPages: RouteObject[] = [
  { path: 'approvals', Component: ApprovalsPage },
  { path: 'approvals/all', Component: ApprovalsPage },
  { path: 'rfis', Component: lazy(() => import('./RfisPage')) },
];
