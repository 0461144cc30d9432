import { Hono } from 'hono';
import type { MemberEnv } from '../http/env.ts';

export const templateRoutes = new Hono<MemberEnv>();
