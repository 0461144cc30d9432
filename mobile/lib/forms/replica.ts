import { formSchema, holdsOtherAnswers } from '@triplicate/domain/forms/form';
import { putInOutbox } from '@/lib/sync/outbox';
import type { Replica } from '@/lib/sync/replica';
import { upsert } from '@/lib/sync/upsert';
import { changeTo } from './drafts';
import { findForm } from './queries';
import { forms, type LocalForm } from './tables';

export const formReplica: Replica = {
  kind: 'form',
  table: forms,
  store: (tx, records) => upsert(tx, forms, formSchema.array().parse(records)),

  recover(account, tx, lost, kept) {
    const mine = findForm(tx, lost.recordId);
    const keptAnswers = kept ? formSchema.parse(kept).values : {};
    if (!mine || !holdsOtherAnswers(mine.values, keptAnswers)) return;

    const draft: LocalForm = {
      ...mine,
      id: account.device.newId(),
      status: 'draft',
      number: null,
      submittedAt: null,
      recovered: true,
    };
    upsert(tx, forms, [draft]);
    putInOutbox(account, tx, changeTo(draft, 'save'), 'pending');
  },
};
