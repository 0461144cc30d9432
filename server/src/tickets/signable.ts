import type { Signable } from '../signatures/signable.ts';

export const ticketSignables: Signable[] = [];
