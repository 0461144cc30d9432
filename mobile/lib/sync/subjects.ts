import { approvalReplicas } from '@/lib/approvals/replica';
import { personReplica } from '@/lib/company/replica';
import { formReplica } from '@/lib/forms/replica';
import { historyReplica } from '@/lib/history/replica';
import { listReplicas } from '@/lib/lists/replica';
import { projectReplica } from '@/lib/projects/replica';
import { purchasingReplicas } from '@/lib/purchasing/replica';
import { signatureReplicas } from '@/lib/signatures/replica';
import { templateReplica } from '@/lib/templates/replica';
import { ticketReplicas } from '@/lib/tickets/replica';
import { timecardReplicas } from '@/lib/timecards/replica';
import type { Replica } from './replica';

export const replicas: Replica[] = [
  personReplica,
  projectReplica,
  templateReplica,
  ...listReplicas,
  formReplica,
  ...approvalReplicas,
  ...timecardReplicas,
  ...ticketReplicas,
  ...purchasingReplicas,
  ...signatureReplicas,
  historyReplica,
];
