import { Hono } from 'hono';
import { html } from 'hono/html';
import type { Email, Inbox } from './inbox.ts';

function rowOf(email: Email, index: number) {
  const attachments = email.attachments.map(
    ({ filename }, position) => html` · <a href="/${index}/${position}">${filename}</a>`,
  );

  return html`<p><a href="/${index}">${email.subject}</a><br />to ${email.to}${attachments}</p>`;
}

/** A page for reading what the development server has mailed, sign-in codes above all. */
export function inboxPage({ emails }: Inbox) {
  return new Hono()
    .get('/', (c) =>
      c.html(
        html`<!doctype html>
          <title>Triplicate development inbox</title>
          <meta http-equiv="refresh" content="3" />
          <body style="max-width: 640px; margin: 32px auto; font: 16px/1.5 system-ui">
            <h1>Inbox</h1>
            ${emails.length > 0 ? emails.map(rowOf).reverse() : 'Nothing has been sent yet.'}
          </body>`,
      ),
    )
    .get('/:index', (c) => {
      const email = emails[Number(c.req.param('index'))];
      return email ? c.html(email.html) : c.notFound();
    })
    .get('/:index/:position', (c) => {
      const { index, position } = c.req.param();
      const file = emails[Number(index)]?.attachments[Number(position)];
      if (!file) return c.notFound();

      return c.body(new Uint8Array(file.content), 200, { 'Content-Type': file.contentType });
    });
}
