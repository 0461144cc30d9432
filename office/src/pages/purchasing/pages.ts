import type { RouteObject } from 'react-router';

export const purchasingPages: RouteObject[] = [];
