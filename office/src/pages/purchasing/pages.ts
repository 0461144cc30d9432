import { lazy } from 'react';
import type { RouteObject } from 'react-router';

export const purchasingPages: RouteObject[] = [
  { path: 'material-requests', Component: lazy(() => import('./RequestsPage')) },
  { path: 'material-requests/:id', Component: lazy(() => import('./RequestPage')) },
  { path: 'material-requests/:id/order', Component: lazy(() => import('./OrderRequestPage')) },
  { path: 'purchase-orders', Component: lazy(() => import('./OrdersPage')) },
  { path: 'purchase-orders/new', Component: lazy(() => import('./BlankOrderPage')) },
  { path: 'purchase-orders/costs', Component: lazy(() => import('./OrderCostsPage')) },
  { path: 'purchase-orders/suppliers', Component: lazy(() => import('./SuppliersPage')) },
  { path: 'purchase-orders/:id', Component: lazy(() => import('./OrderPage')) },
];
