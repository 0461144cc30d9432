import type { Replica } from '@/lib/sync/replica';

export const timecardReplicas: Replica[] = [];
