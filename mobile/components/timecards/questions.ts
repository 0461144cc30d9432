import { namesOf } from '@triplicate/domain/timecards/crew';
import type { Worker } from '@triplicate/domain/timecards/timecard';
import { countOf } from '@triplicate/domain/values/text';
import { confirm } from '@/store/dialogStore';

export function confirmLosingSignatures(signers: Worker[]): Promise<boolean> {
  return confirm({
    icon: 'create-outline',
    title: `Remove ${countOf(signers.length, 'signature')}?`,
    message: `${namesOf(signers)} signed before this change, and will have to sign again.`,
    confirmLabel: 'Remove',
    danger: true,
  });
}

export function confirmSubmittingUnsigned(unsigned: Worker[]): Promise<boolean> {
  return confirm({
    icon: 'create-outline',
    title: `Submit with ${countOf(unsigned.length, 'signature')} missing?`,
    message: `The office will see that ${namesOf(unsigned)} didn’t sign.`,
    confirmLabel: 'Submit anyway',
  });
}

export function confirmRemoving(what: string, message: string): Promise<boolean> {
  return confirm({
    icon: 'trash-outline',
    title: `Remove ${what}?`,
    message,
    confirmLabel: 'Remove',
    danger: true,
  });
}

export function confirmDeletingDraft(): Promise<boolean> {
  return confirm({
    icon: 'trash-outline',
    title: 'Delete this draft?',
    message: 'Its hours and signatures will be removed from all of your devices.',
    confirmLabel: 'Delete',
    danger: true,
  });
}
