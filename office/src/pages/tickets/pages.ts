import type { RouteObject } from 'react-router';

export const ticketPages: RouteObject[] = [];
