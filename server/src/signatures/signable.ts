import type { PrintedDocument } from '@triplicate/domain/documents/document';
import type { Signature } from '@triplicate/domain/signatures/signature';
import type { Kind } from '@triplicate/domain/sync/kinds';
import type { Write } from '../company/write.ts';
import type { Database } from '../database/connect.ts';
import type { AuthoredTable } from '../mail/origin.ts';

/** A kind of record that a client can sign after it is submitted, by link or in person. */
export interface Signable {
  kind: Kind;
  table: AuthoredTable;
  /** The line above the pad. */
  consent: string;
  /** All that the client sees of the record, on the signing page and in their PDF. */
  documentOf(db: Database, recordId: string): Promise<PrintedDocument>;
  /** The record's project if its status lets a client sign it now, else null. */
  projectIfSignable(db: Database, recordId: string): Promise<string | null>;
  onLinkSent?(write: Write, recordId: string, recipient: string): Promise<void>;
  /** Runs in the write that attached the signature, which also writes the history. */
  onSigned?(write: Write, recordId: string, signature: Signature): Promise<void>;
  /** Only a record that has this can be declined. The caller writes the history. */
  onDeclined?(
    write: Write,
    recordId: string,
    answer: { name: string; reason: string },
  ): Promise<void>;
}
