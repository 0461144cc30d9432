import type { Demo } from './company.ts';

export async function seedTimecards(_demo: Demo) {}
