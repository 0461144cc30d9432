import type { RouteObject } from 'react-router';

export const companyPages: RouteObject[] = [];
