import type { RouteObject } from 'react-router';

export const approvalPages: RouteObject[] = [];
