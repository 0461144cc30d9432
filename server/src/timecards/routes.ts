import { Hono } from 'hono';
import type { MemberEnv } from '../http/env.ts';

export const timecardRoutes = new Hono<MemberEnv>();
