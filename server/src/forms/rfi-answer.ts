import type { Viewer } from '@triplicate/domain/auth/access';
import { isAskedRfi } from '@triplicate/domain/forms/form';
import type { NewRfiAnswer } from '@triplicate/domain/forms/rfi';
import type { Write } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { refusal } from '../http/refusals.ts';
import { mailAuthor } from '../mail/recipients.ts';
import { eventOn } from './events.ts';
import { getVisibleForm } from './queries.ts';
import { updateForm } from './update.ts';

/** Records an RFI's answer, or corrects it. The history keeps every version. */
export async function answerRfi(
  write: Write,
  viewer: Viewer,
  id: string,
  { text, answeredBy }: NewRfiAnswer,
): Promise<void> {
  const form = await getVisibleForm(write.tx, viewer, id);
  if (!isAskedRfi(form)) throw refusal(409, 'Only a submitted or approved RFI can be answered.');
  if (form.rfiAnswer === text && form.rfiAnsweredBy === answeredBy) return;

  await updateForm(write, id, {
    rfiAnswer: text,
    rfiAnsweredBy: answeredBy,
    rfiAnsweredAt: write.now,
  });

  const action = form.rfiAnswer === null ? 'recorded the answer to' : 'changed the answer to';
  await addHistory(write, [eventOn(form, viewer.user.name, action, `${answeredBy}: ${text}`)]);
  await mailAuthor(write, form, 'rfiAnswered');
}
