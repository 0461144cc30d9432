import type { Viewer } from '@triplicate/domain/auth/access';
import { isVoidable } from '@triplicate/domain/forms/form';
import { withdrawApprovals } from '../approvals/rounds.ts';
import type { Write } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { refusal } from '../http/refusals.ts';
import { mailAuthor } from '../mail/recipients.ts';
import { withdrawLinks } from '../signatures/links.ts';
import { eventOn } from './events.ts';
import { getVisibleForm } from './queries.ts';
import { updateForm } from './update.ts';

export async function voidForm(
  write: Write,
  viewer: Viewer,
  id: string,
  reason: string,
): Promise<void> {
  const form = await getVisibleForm(write.tx, viewer, id);
  if (!isVoidable(form.status)) {
    throw refusal(409, 'This form is already void, or was never submitted.');
  }

  await updateForm(write, id, { status: 'void', voidReason: reason });
  await withdrawApprovals(write, id);
  await withdrawLinks(write, id);

  await addHistory(write, [eventOn(form, viewer.user.name, 'voided', reason)]);
  if (form.createdBy !== viewer.user.id) await mailAuthor(write, form, 'formVoided');
}
