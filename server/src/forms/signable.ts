import type { Signable } from '../signatures/signable.ts';

export const formSignables: Signable[] = [];
