import type { Demo } from './company.ts';

export async function seedPurchasing(_demo: Demo) {}
