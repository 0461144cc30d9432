import type { Demo } from './company.ts';

export async function seedTemplates(_demo: Demo) {}
