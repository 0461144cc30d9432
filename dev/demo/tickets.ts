import type { Demo } from './company.ts';

export async function seedTickets(_demo: Demo) {}
