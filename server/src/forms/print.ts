import type { PrintedDocument } from '@triplicate/domain/documents/document';
import { formDocument } from '@triplicate/domain/forms/document';
import { approvalsOf } from '../approvals/queries.ts';
import type { Database } from '../database/connect.ts';
import { witnessedSignatures } from '../signatures/queries.ts';
import type { FormDetail } from './queries.ts';

export async function printForm(db: Database, detail: FormDetail): Promise<PrintedDocument> {
  const approvals = await approvalsOf(db, detail.form.id);
  const signatures = await witnessedSignatures(db, [detail.form.id]);
  const clientSignatures = signatures.filter(({ attached }) => attached);

  return formDocument({ ...detail, approvals, clientSignatures });
}
