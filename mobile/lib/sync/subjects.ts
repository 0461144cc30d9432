import { personReplica } from '@/lib/company/replica';
import { formReplica } from '@/lib/forms/replica';
import { historyReplica } from '@/lib/history/replica';
import { projectReplica } from '@/lib/projects/replica';
import { templateReplica } from '@/lib/templates/replica';
import type { Replica } from './replica';

export const replicas: Replica[] = [
  personReplica,
  projectReplica,
  templateReplica,
  formReplica,
  historyReplica,
];
