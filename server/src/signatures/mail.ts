import type { PrintedDocument } from '@triplicate/domain/documents/document';
import { formatInstant } from '@triplicate/domain/values/dates';
import { and, eq } from 'drizzle-orm';
import { writeToCompany } from '../company/write.ts';
import { pdfAttachment } from '../documents/pdf.ts';
import { recordIdOf, type Composer } from '../mail/letter.ts';
import { authorEmailOf, originOf } from '../mail/origin.ts';
import { firstAttachedTo } from './queries.ts';
import { signableOf } from './signables.ts';
import { signatureRequests } from './tables.ts';
import { issueToken } from './tokens.ts';

/** The document's own facts, and its total if it has one. */
function factsOf({ facts, blocks }: PrintedDocument) {
  const total = blocks.find((block) => block.type === 'totals')?.lines.slice(-1) ?? [];
  return [...facts, ...total].map(({ label, text }) => ({ label, value: text }));
}

const signingLink: Composer = async (services, mail) => {
  const { db, settings } = services;
  const [request] = await db
    .select()
    .from(signatureRequests)
    .where(
      and(
        eq(signatureRequests.recordId, recordIdOf(mail)),
        eq(signatureRequests.recipient, mail.recipient),
        eq(signatureRequests.status, 'open'),
      ),
    );
  if (!request) return null;

  const { company, project } = await originOf(db, mail);
  const signable = signableOf(request.kind);
  const document = await signable.documentOf(db, request.recordId);
  const attachment = await pdfAttachment(services, document);

  const { token, expiresAt } = await writeToCompany(services, company.id, (write) =>
    issueToken(write, request.id),
  );
  const deadline = formatInstant(expiresAt.toISOString(), company.timeZone);
  const choices = signable.onDeclined ? 'sign it or decline it' : 'sign it';

  return {
    subject: `Please sign ${document.title} · ${project.name}`,
    sender: company.name,
    replyTo: await authorEmailOf(db, signable.table, request.recordId),
    heading: `Please sign ${document.title}`,
    paragraphs: [
      `${company.name} asks for your signature. You can read it and ${choices} on a phone or a computer, with no account. A PDF is attached.`,
      `The link is good for one signature, until ${deadline}.`,
    ],
    facts: factsOf(document),
    button: { label: 'Review and sign', url: `${settings.PUBLIC_URL}/sign/${token}` },
    attachments: [attachment],
  };
};

const signedCopy: Composer = async (services, mail) => {
  const { db } = services;
  const signature = await firstAttachedTo(db, recordIdOf(mail));
  if (!signature) return null;

  const { company, project } = await originOf(db, mail);
  const signable = signableOf(signature.kind);
  const document = await signable.documentOf(db, signature.recordId);
  const time = formatInstant(signature.signedAt.toISOString(), company.timeZone);

  return {
    subject: `Your signed copy of ${document.title} · ${project.name}`,
    sender: company.name,
    replyTo: await authorEmailOf(db, signable.table, signature.recordId),
    heading: `${document.title} is signed`,
    paragraphs: [
      `${signature.signerName} signed it on ${time}. The signed PDF is attached for your records.`,
    ],
    facts: factsOf(document),
    attachments: [await pdfAttachment(services, document)],
  };
};

export const signatureMail = { signingLink, signedCopy };
