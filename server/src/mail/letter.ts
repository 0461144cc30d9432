import type { Services } from '../services.ts';
import type { Mail } from './tables.ts';

/** What an email says, all as plain text. `renderLetter` lays it out. */
export interface Letter {
  subject: string;
  /** Whose name heads the email: the company's, or Triplicate's. */
  sender: string;
  /** For mail to outsiders, whose replies would otherwise go to the server's own address. */
  replyTo?: string;
  heading: string;
  paragraphs: string[];
  code?: string;
  facts?: { label: string; value: string }[];
  button?: { label: string; url: string };
  attachments?: { filename: string; content: Buffer }[];
}

/** Writes a queued mail's letter, or gives null if there is no longer a reason to send it. */
export type Composer = (services: Services, mail: Mail) => Promise<Letter | null>;

export function recordIdOf(mail: Mail): string {
  if (!mail.recordId) throw new Error('This mail names no record');
  return mail.recordId;
}
