import type { RouteObject } from 'react-router';

export const timecardPages: RouteObject[] = [];
