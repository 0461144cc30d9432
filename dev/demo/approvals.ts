import type { Demo } from './company.ts';

export async function seedApprovals(_demo: Demo) {}
