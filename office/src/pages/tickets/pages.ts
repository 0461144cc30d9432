import { lazy } from 'react';
import type { RouteObject } from 'react-router';

export const ticketPages: RouteObject[] = [
  { path: 'tickets', Component: lazy(() => import('./TicketCostsPage')) },
  { path: 'tickets/list', Component: lazy(() => import('./TicketsPage')) },
  { path: 'tickets/:id', Component: lazy(() => import('./TicketPage')) },
  { path: 'change-orders', Component: lazy(() => import('./ChangeOrdersPage')) },
  { path: 'change-orders/:id', Component: lazy(() => import('./ChangeOrderPage')) },
];
