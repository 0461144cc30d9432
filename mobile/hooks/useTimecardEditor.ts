import { zodResolver } from '@hookform/resolvers/zod';
import { namesOf } from '@triplicate/domain/timecards/crew';
import {
  withoutStaleSignatures,
  yetToSign,
  losingSignatures,
} from '@triplicate/domain/timecards/signing';
import { completeDaySchema } from '@triplicate/domain/timecards/submission';
import {
  fitsOnCard,
  TOO_MANY_LINES,
  type CrewDay,
  type Timecard,
  type Worker,
} from '@triplicate/domain/timecards/timecard';
import { countOf } from '@triplicate/domain/values/text';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { showToast } from '@/components/Toasts';
import { useAccount } from '@/context/AccountContext';
import { deleteTimecard, saveTimecard, submitTimecard } from '@/lib/timecards/drafts';
import { workersElsewhere } from '@/lib/timecards/queries';
import { confirm } from '@/store/dialogStore';
import { confirmChangingSigned, confirmDeleting } from '@/store/questions';
import { useDraft } from './useDraft';

function confirmSubmittingUnsigned(unsigned: Worker[]): Promise<boolean> {
  return confirm({
    icon: 'create-outline',
    title: `Submit with ${countOf(unsigned.length, 'signature')} missing?`,
    message: `The office will see that ${namesOf(unsigned)} didn’t sign.`,
    confirmLabel: 'Submit anyway',
  });
}

/** The 24-hour rule depends on the date, so the other cards are read at each check. */
function useCrewDayForm(card: Timecard) {
  const { db } = useAccount();

  return useForm<CrewDay>({
    defaultValues: { date: card.date, crew: card.crew },
    resolver: (day, context, options) => {
      const schema = completeDaySchema(workersElsewhere(db, card.id, day.date));
      return zodResolver(schema)(day, context, options);
    },
  });
}

export function useTimecardEditor(card: Timecard) {
  const account = useAccount();
  const form = useCrewDayForm(card);
  const { errors, submitCount } = form.formState;
  const { field: date } = useController({ control: form.control, name: 'date' });
  const { field: crew } = useController({ control: form.control, name: 'crew' });
  const [signers, setSigners] = useState<Worker[]>([]);

  const draft = useDraft({
    recordId: card.id,
    read: () => form.getValues(),
    save: (day) => saveTimecard(account, card, day),
  });

  /** Every edit comes through here, so that none can take a signature away unasked. */
  async function change(changes: Partial<CrewDay>) {
    const before = form.getValues();
    const next = { ...card, ...before, ...changes };
    if (!fitsOnCard(next.crew)) {
      return showToast('warning', 'This timecard is full', TOO_MANY_LINES);
    }

    const nextCrew = withoutStaleSignatures(next);
    const losing = losingSignatures(before.crew, nextCrew).map((worker) => worker.employeeName);
    if (losing.length > 0 && !(await confirmChangingSigned('timecard', losing))) return;

    // Only after a try to submit does the form check itself again at each change.
    if (submitCount === 0) form.clearErrors();
    if (next.date !== before.date) date.onChange(next.date);
    crew.onChange(nextCrew);
  }

  function changeWorker(changed: Worker) {
    const replace = (worker: Worker) =>
      worker.employeeId === changed.employeeId ? changed : worker;

    return change({ crew: form.getValues('crew').map(replace) });
  }

  async function keepSigned(worker: Worker) {
    await changeWorker(worker);
    draft.saveNow();
  }

  /** For someone who leaves early, before the others' hours are known. */
  async function collectSignatureOf(index: number) {
    if (await form.trigger(`crew.${index}`)) setSigners([form.getValues(`crew.${index}`)]);
  }

  const submit = form.handleSubmit(async (day) => {
    const unsigned = yetToSign(day.crew);
    if (unsigned.length > 0 && !(await confirmSubmittingUnsigned(unsigned))) return;

    draft.send('Timecard submitted', () => submitTimecard(account, card, day));
  });

  async function remove() {
    const loss = 'Its hours and signatures will be removed from all of your devices.';
    if (await confirmDeleting('this draft', loss)) {
      draft.finish(() => deleteTimecard(account, card));
    }
  }

  return {
    date: date.value,
    crew: crew.value,
    errors,
    submitCount,
    change,
    changeWorker,
    /** Those whom the phone is being passed to. */
    signers,
    collectSignatures: form.handleSubmit((day) => setSigners(yetToSign(day.crew))),
    collectSignatureOf,
    keepSigned,
    stopSigning: () => setSigners([]),
    saveNow: draft.saveNow,
    saveAndLeave: draft.saveAndLeave,
    submit,
    remove: card.round === 0 ? remove : null,
  };
}

export type TimecardEditor = ReturnType<typeof useTimecardEditor>;
