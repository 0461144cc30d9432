import { Hono } from 'hono';
import type { MemberEnv } from '../http/env.ts';

export const importRoutes = new Hono<MemberEnv>();
