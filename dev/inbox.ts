import { EventEmitter, on, once } from 'node:events';
import type { Readable } from 'node:stream';
import getPort from 'get-port';
import { simpleParser, type Attachment } from 'mailparser';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';

const WAIT_MS = 30_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments: Attachment[];
}

/** A real SMTP server on this machine that keeps what it is sent. */
export async function startInbox() {
  const emails: Email[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const switches = { down: false };

  async function keep(stream: Readable, { envelope }: SMTPServerSession) {
    const { subject = '', text = '', html, attachments } = await simpleParser(stream);
    for (const { address } of envelope.rcptTo) {
      emails.push({ to: address, subject, text, html: html || '', attachments });
    }
    arrivals.emit('email');
  }

  const smtp = new SMTPServer({
    // Its built-in certificate has expired.
    disabledCommands: ['STARTTLS', 'AUTH'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) =>
      done(switches.down ? new Error('The mail server is down') : null),
    onData: (stream, session, done) => void keep(stream, session).then(() => done(), done),
  });

  // A sender that is killed mid-message is no fault of the inbox.
  smtp.on('error', (error) => console.warn(`Mail inbox: ${error.message}`));

  const port = await getPort({ host: '127.0.0.1' });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');

  const sentTo = (address: string) => emails.filter((email) => email.to === address);

  /** The latest matching email, as soon as there is one. */
  async function waitFor(address: string, subject: RegExp): Promise<Email> {
    const latest = () => sentTo(address).findLast((email) => subject.test(email.subject));
    const arriving = on(arrivals, 'email', { signal: AbortSignal.timeout(WAIT_MS) });

    let email = latest();
    while (!email) {
      await arriving.next();
      email = latest();
    }

    await arriving.return?.();
    return email;
  }

  /** Reads the sign-in code, and deletes its email so that the next one is waited for. */
  async function takeCode(address: string): Promise<string> {
    const email = await waitFor(address, /sign-in code/);
    emails.splice(emails.indexOf(email), 1);
    return email.subject.slice(0, 6);
  }

  return {
    url: `smtp://127.0.0.1:${port}`,
    emails,
    switches,
    sentTo,
    waitFor,
    takeCode,
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>;
