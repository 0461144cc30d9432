import type { RouteObject } from 'react-router';

export const listPages: RouteObject[] = [];
