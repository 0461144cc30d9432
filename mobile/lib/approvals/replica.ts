import type { Replica } from '@/lib/sync/replica';

export const approvalReplicas: Replica[] = [];
