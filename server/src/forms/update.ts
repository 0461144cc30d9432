import { eq } from 'drizzle-orm';
import type { Write } from '../company/write.ts';
import { forms, type FormRow } from './tables.ts';

/** Changes a stored form, with the stamp that takes it to phones again. */
export async function updateForm({ tx, stamp }: Write, id: string, changes: Partial<FormRow>) {
  await tx
    .update(forms)
    .set({ ...changes, stamp })
    .where(eq(forms.id, id));
}
