import { isComplete } from '@triplicate/domain/forms/form';
import { eq } from 'drizzle-orm';
import type { Signable } from '../signatures/signable.ts';
import { printForm } from './print.ts';
import { getFormDetail } from './queries.ts';
import { forms } from './tables.ts';

const signableForm: Signable = {
  kind: 'form',
  table: forms,
  consent:
    'By signing, I confirm that I have read this form, and I agree to sign it electronically.',

  async documentOf(db, id) {
    return printForm(db, await getFormDetail(db, id));
  },

  async projectIfSignable(db, id) {
    const { projectId, status } = forms;
    const [form] = await db.select({ projectId, status }).from(forms).where(eq(forms.id, id));

    return form && isComplete(form.status) ? form.projectId : null;
  },
};

export const formSignables = [signableForm];
