import { lazy } from 'react';
import type { RouteObject } from 'react-router';

export const mailPages: RouteObject[] = [
  { path: 'follow-up', Component: lazy(() => import('./UnsignedPage')) },
  { path: 'follow-up/mail', Component: lazy(() => import('./FailingMailPage')) },
];
