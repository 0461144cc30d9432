import { Hono } from 'hono';
import type { PublicEnv } from '../http/env.ts';

export const linkRoutes = new Hono<PublicEnv>();
