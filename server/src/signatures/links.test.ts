import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { draftChangeOrder } from '../../../dev/fixtures/change-orders.ts';
import { staffedCompany, uniqueEmail } from '../../../dev/fixtures/company.ts';
import { pagesOfPdf } from '../../../dev/fixtures/documents.ts';
import { uploadPhoto } from '../../../dev/fixtures/pictures.ts';
import { linkClient, linkIn, reportToSignChange } from '../../../dev/fixtures/signing.ts';
import { ticketingCompany } from '../../../dev/fixtures/tickets.ts';
import { testServer } from '../../testing/server.ts';
import { signingLinks } from './tables.ts';

const DAY_MS = 24 * 3600_000;

const server = await testServer();

async function latestEmailTo(address) {
  await server.deliverMail();
  return server.inbox.sentTo(address).at(-1);
}

/** A complete report whose client has been emailed a link. */
async function askedToSign(uploadPhotos = async (_foreman) => []) {
  const staff = await staffedCompany(server);
  const { foreman, manager, project } = staff;

  const form = await foreman.send(
    reportToSignChange(project.id, { photos: await uploadPhotos(foreman) }),
  );
  const email = await latestEmailTo(project.clientEmail);
  const path = `/api/signatures/form/${form.id}`;

  return {
    ...staff,
    form,
    email,
    link: linkClient(server, linkIn(email)),
    status: (user = manager) => user.get(path),
    sendNewLink: (recipient, user = manager) =>
      user.request('POST', `${path}/links`, { recipient }),
  };
}

describe('the email', () => {
  it('carries the PDF', async () => {
    const { email } = await askedToSign();

    expect((await pagesOfPdf(email.attachments[0].content))[0]).toContain('Pulled feeders');
  });

  it('holds a token that the database doesn’t', async () => {
    const { link } = await askedToSign();

    expect(JSON.stringify(await server.services.db.select().from(signingLinks))).not.toContain(
      link.token,
    );
  });

  it('is not sent for a form that was voided meanwhile', async () => {
    const { foreman, manager, project } = await staffedCompany(server);
    const form = await foreman.send(reportToSignChange(project.id));

    await manager.post(`/api/forms/${form.id}/void`, { reason: 'Wrong project' });

    expect(await latestEmailTo(project.clientEmail)).toBeUndefined();
  });
});

describe('a link', () => {
  it('can be signed after a mail scanner has opened it', async () => {
    const { link } = await askedToSign();
    await link.request('HEAD', '');
    await link.open();
    await link.request('GET', '/pdf');

    expect((await link.sign('Ana Petrova')).status).toBe(200);
  });

  it('takes one of five signatures sent at once', async () => {
    const { link } = await askedToSign();

    const answers = await Promise.all(Array.from({ length: 5 }, () => link.sign('Ana Petrova')));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 410, 410, 410, 410]);
  });

  it('shows nothing of the record once it is used', async () => {
    const { link } = await askedToSign();

    await link.sign('Ana Petrova');

    expect(await link.open()).toEqual({ state: 'signed', companyName: 'Ridgeline Electric' });
    expect((await link.request('GET', '/pdf')).status).toBe(410);
  });

  it('still works on its seventh day', async () => {
    const { link } = await askedToSign();

    server.clock.aheadMs = 6.9 * DAY_MS;

    expect((await link.sign('Ana Petrova')).status).toBe(200);
  });

  it('expires after seven days', async () => {
    const { link } = await askedToSign();

    server.clock.aheadMs = 7 * DAY_MS;

    expect((await link.open()).state).toBe('expired');
    expect((await link.sign('Ana Petrova')).status).toBe(410);
  });

  it('is withdrawn when its record is voided', async () => {
    const { link, manager, form } = await askedToSign();

    await manager.post(`/api/forms/${form.id}/void`, { reason: 'Wrong project' });

    expect((await link.open()).state).toBe('withdrawn');
  });

  it('is not found when it was copied short', async () => {
    const { email } = await askedToSign();

    const cutShort = linkClient(server, linkIn(email).slice(0, -1));

    expect((await cutShort.request('GET', '')).status).toBe(404);
  });

  it('serves the photos of its document', async () => {
    const { link, form } = await askedToSign(async (foreman) => [await uploadPhoto(foreman)]);

    const response = await link.request('GET', `/pictures/${form.values.photos[0].id}`);

    expect(response.headers.get('content-type')).toBe('image/jpeg');
  });

  it('serves no other picture of the company', async () => {
    const { link, foreman } = await askedToSign();
    const other = await uploadPhoto(foreman);

    expect((await link.request('GET', `/pictures/${other.id}`)).status).toBe(404);
  });

  it.each(['transparent', 'white', 'black'])(
    'refuses a signature that is all %s',
    async (background) => {
      const { link } = await askedToSign();
      const blank = sharp({ create: { width: 300, height: 100, channels: 4, background } }).png();

      const response = await link.sign('Ana Petrova', await blank.toBuffer());

      expect(await response.json()).toEqual({ message: 'Sign in the box first' });
    },
  );

  it('refuses a signature that is no picture', async () => {
    const { link } = await askedToSign();

    expect((await link.sign('Ana Petrova', Buffer.from('Ana'))).status).toBe(422);
  });

  it('refuses a signature with no name', async () => {
    const { link } = await askedToSign();

    expect(await (await link.sign('  ')).json()).toEqual({ message: 'Enter your name' });
  });

  it('can’t decline a form', async () => {
    const { link } = await askedToSign();

    expect((await link.decline('Ana Petrova', 'Not ours')).status).toBe(422);
  });
});

describe('signing', () => {
  it('attaches the signature to the form', async () => {
    const { link, status } = await askedToSign();

    await link.sign('Ana Petrova');

    expect((await status()).signatures).toMatchObject([
      { signerName: 'Ana Petrova', collectorName: null },
    ]);
  });

  it('emails the client the signed PDF', async () => {
    const { link, project } = await askedToSign();

    await link.sign('Ana Petrova');

    const { attachments } = await latestEmailTo(project.clientEmail);
    expect((await pagesOfPdf(attachments[0].content)).join()).toContain('Ana Petrova\nSigned');
  });

  it('goes into the history', async () => {
    const { link, manager, form } = await askedToSign();

    await link.sign('Ana Petrova');

    const { rows } = await manager.get(`/api/history?recordId=${form.id}`);
    expect(rows[0]).toMatchObject({ actorName: 'Ana Petrova', action: 'signed' });
  });

  it('is hidden from someone who is not on the project', async () => {
    const { link, company, status } = await askedToSign();
    await link.sign('Ana Petrova');

    const seen = await status(await company.addUser('Lee Park', 'office'));

    expect(seen).toEqual({ signatures: [], request: null, canSendLink: false, clientEmail: '' });
  });
});

describe('declining a change order request', () => {
  async function linkToChangeOrder() {
    const { manager, project, submit } = await ticketingCompany(server);
    await (await draftChangeOrder(manager, [await submit()])).send();
    return linkClient(server, linkIn(await latestEmailTo(project.clientEmail)));
  }

  it('needs a reason', async () => {
    const link = await linkToChangeOrder();

    expect(await (await link.decline('Ana Petrova', ' ')).json()).toEqual({
      message: 'Give a reason',
    });
  });

  it('uses up the link', async () => {
    const link = await linkToChangeOrder();

    await link.decline('Ana Petrova', 'This is in the base contract.');

    expect((await link.open()).state).toBe('declined');
  });
});

describe('the office', () => {
  const unsignedFor = async (user) => (await user.get('/api/signatures/unsigned')).rows;

  it('sees who has yet to sign', async () => {
    const { manager, project } = await askedToSign();

    expect(await unsignedFor(manager)).toMatchObject([
      { title: 'Daily report #1', recipient: project.clientEmail, state: 'open' },
    ]);
  });

  it('sees that a link has expired', async () => {
    const { manager } = await askedToSign();

    server.clock.aheadMs = 8 * DAY_MS;

    expect(await unsignedFor(manager)).toMatchObject([{ state: 'expired' }]);
  });

  it('no longer waits for a client who has signed', async () => {
    const { manager, link } = await askedToSign();

    await link.sign('Ana Petrova');

    expect(await unsignedFor(manager)).toEqual([]);
  });

  it('can send a new link to another address', async () => {
    const { sendNewLink } = await askedToSign();
    const address = uniqueEmail();

    await sendNewLink(address);

    const newLink = linkClient(server, linkIn(await latestEmailTo(address)));
    expect((await newLink.sign('Ana Petrova')).status).toBe(200);
  });

  it('withdraws the earlier link by sending a new one', async () => {
    const { sendNewLink, link, project } = await askedToSign();

    await sendNewLink(project.clientEmail);

    expect((await link.open()).state).toBe('withdrawn');
  });

  it('can’t send a link for what is already signed', async () => {
    const { sendNewLink, link } = await askedToSign();
    await link.sign('Ana Petrova');

    expect((await sendNewLink(uniqueEmail())).status).toBe(409);
  });
});
