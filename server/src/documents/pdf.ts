import type { PrintedDocument } from '@triplicate/domain/documents/document';
import { downloadHeaders } from '../http/download.ts';
import type { Services } from '../services.ts';
import { takingTurns } from '../turns.ts';
import { layOutInThread } from './layout-thread.ts';
import { picturesOf } from './pictures.ts';

const PDFS_KEPT = 3;
const NOT_IN_FILE_NAMES = /[^\p{L}\p{M}\p{N}&-]+/gu;
const LONGEST_FILE_NAME = 80;

/** By document. A picture never changes under its key, so the same document is the same PDF. */
const recentPdfs = new Map<string, Buffer>();
const inTurn = takingTurns();

async function findOrMake(services: Services, document: PrintedDocument): Promise<Buffer> {
  const key = JSON.stringify(document);
  const recent = recentPdfs.get(key);
  if (recent) return recent;

  const pdf = await layOutInThread({ document, pictures: await picturesOf(services, document) });

  recentPdfs.set(key, pdf);
  for (const older of [...recentPdfs.keys()].slice(0, -PDFS_KEPT)) recentPdfs.delete(older);
  return pdf;
}

/** PDFs take turns, which bounds their memory, and one for ten recipients is made once. */
export function renderPdf(services: Services, document: PrintedDocument): Promise<Buffer> {
  return inTurn(() => findOrMake(services, document));
}

function filenameOf({ title }: PrintedDocument): string {
  const name = title.slice(0, LONGEST_FILE_NAME).replace(NOT_IN_FILE_NAMES, ' ').trim();
  return `${name || 'Document'}.pdf`;
}

export async function pdfAttachment(services: Services, document: PrintedDocument) {
  return { filename: filenameOf(document), content: await renderPdf(services, document) };
}

export async function pdfResponse(
  services: Services,
  document: PrintedDocument,
): Promise<Response> {
  const headers = downloadHeaders(filenameOf(document), 'application/pdf');
  return new Response(new Uint8Array(await renderPdf(services, document)), { headers });
}
