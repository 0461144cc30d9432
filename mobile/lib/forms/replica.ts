import {
  formSchema,
  holdsOtherAnswers,
  NEVER_SUBMITTED,
  withRework,
} from '@triplicate/domain/forms/form';
import { putInOutbox } from '@/lib/sync/outbox';
import type { Replica } from '@/lib/sync/replica';
import { changeTo } from './drafts';
import { findForm } from './queries';
import { storeForms } from './store';
import { forms, type LocalForm } from './tables';

export const formReplica: Replica = {
  kind: 'form',
  table: forms,
  store: (tx, records) => storeForms(tx, formSchema.array().parse(records)),

  recover(account, tx, lost, kept) {
    const mine = findForm(tx, lost.recordId);
    const keptAnswers = kept ? withRework(formSchema.parse(kept)).values : {};
    if (!mine || !holdsOtherAnswers(withRework(mine).values, keptAnswers)) return;

    const draft: LocalForm = {
      ...withRework(mine),
      ...NEVER_SUBMITTED,
      id: account.device.newId(),
      status: 'draft',
      recovered: true,
    };
    storeForms(tx, [draft]);
    putInOutbox(account, tx, changeTo(draft, 'save'), 'pending');
  },
};
