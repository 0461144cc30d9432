import { countOf } from '@triplicate/domain/values/text';
import { confirm } from './dialogStore';

function confirmBinning(verb: string, what: string, message: string): Promise<boolean> {
  return confirm({
    icon: 'trash-outline',
    title: `${verb} ${what}?`,
    message,
    confirmLabel: verb,
    danger: true,
  });
}

/** For a whole draft. */
export function confirmDeleting(what: string, message: string): Promise<boolean> {
  return confirmBinning('Delete', what, message);
}

export function confirmDeletingUnfinished(): Promise<boolean> {
  return confirmDeleting('this draft', 'It was never sent, and this device has the only copy.');
}

/** For a part of a record. */
export function confirmRemoving(what: string, message: string): Promise<boolean> {
  return confirmBinning('Remove', what, message);
}

/** Doesn't ask if nothing has been typed on the line. */
export async function confirmRemovingLine(title: string, typed: string[]): Promise<boolean> {
  if (typed.every((text) => text === '')) return true;
  return confirmRemoving(title, 'What you entered on this line will be lost.');
}

export function confirmDiscardingUnsent(): Promise<boolean> {
  return confirmBinning(
    'Discard',
    'this work',
    'It never reached the office, and this device has the only copy.',
  );
}

export function confirmLeavingUnsaved(message: string): Promise<boolean> {
  return confirm({
    icon: 'warning-outline',
    title: 'Leave without saving?',
    message,
    confirmLabel: 'Leave',
    danger: true,
  });
}

export function confirmChangingSigned(what: string, signerNames: string[]): Promise<boolean> {
  return confirm({
    icon: 'create-outline',
    title: `Change a signed ${what}?`,
    message: `This removes ${countOf(signerNames.length, 'signature')}. ${signerNames.join(', ')} will have to sign again.`,
    confirmLabel: 'Change',
    danger: true,
  });
}
