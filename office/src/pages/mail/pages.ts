import type { RouteObject } from 'react-router';

export const mailPages: RouteObject[] = [];
