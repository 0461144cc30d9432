import type { Replica } from '@/lib/sync/replica';

export const signatureReplicas: Replica[] = [];
