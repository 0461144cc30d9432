import type { RouteObject } from 'react-router';

export const templatePages: RouteObject[] = [];
