import { describe, expect, it } from 'vitest';
import {
  approve,
  approvingCompany,
  formInApproval,
  routed,
} from '../../../dev/fixtures/approvals.ts';
import { uniqueEmail } from '../../../dev/fixtures/company.ts';
import { pagesOfPdf } from '../../../dev/fixtures/documents.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { linkClient, linkIn } from '../../../dev/fixtures/signing.ts';
import { deliveredTo } from '../../testing/mail.ts';
import { testServer } from '../../testing/server.ts';

const WITH_LINK = { text: expect.stringContaining('/forms/'), attachments: [] };
const WITH_PDF = {
  text: expect.not.stringContaining('/forms/'),
  attachments: [{ contentType: 'application/pdf' }],
};

const server = await testServer();

describe('a completed form', () => {
  it('goes as a PDF to a typed address', async () => {
    const { submit } = await approvingCompany(server);
    const architect = uniqueEmail();

    await submit({ copyEmails: [architect] });

    expect(await deliveredTo(server, architect)).toMatchObject([WITH_PDF]);
  });

  it('goes as a PDF to a colleague who can’t open the project', async () => {
    const { company, submit } = await approvingCompany(server);
    const colleague = await company.addUser('Sam Whitaker', 'office');

    await submit({ copyUserIds: [colleague.id] });

    expect(await deliveredTo(server, colleague.email)).toMatchObject([WITH_PDF]);
  });

  it('goes as a link to a copied admin', async () => {
    const { admin, submit } = await approvingCompany(server);

    await submit({ copyUserIds: [admin.id] });

    expect(await deliveredTo(server, admin.email, /is complete/)).toMatchObject([WITH_LINK]);
  });

  it('goes once to someone who is named three ways', async () => {
    const { manager, submit } = await approvingCompany(server);

    await submit({ copyUserIds: [manager.id], copyEmails: [` ${manager.email.toUpperCase()}`] });

    expect(await deliveredTo(server, manager.email)).toMatchObject([WITH_LINK]);
  });

  it('does not go to a deactivated colleague', async () => {
    const { company, superintendent, submit } = await approvingCompany(server);
    await company.changeUser(superintendent.id, { active: false });

    await submit({ copyUserIds: [superintendent.id] });

    expect(await deliveredTo(server, superintendent.email)).toEqual([]);
  });

  it('goes as a PDF to a copied client', async () => {
    const { project, submit } = await approvingCompany(server);

    await submit({ copyClient: true });

    expect(await deliveredTo(server, project.clientEmail)).toMatchObject([WITH_PDF]);
  });

  it('does not go to a client who wasn’t copied', async () => {
    const { project, submit } = await approvingCompany(server);

    await submit();

    expect(await deliveredTo(server, project.clientEmail)).toEqual([]);
  });

  it('goes once to a client who is both copied and asked to sign', async () => {
    const { project, submit } = await approvingCompany(server);

    await submit({ copyClient: true, requestClientSignature: true });

    expect(await deliveredTo(server, project.clientEmail)).toMatchObject([
      { ...WITH_PDF, subject: expect.stringContaining('Please sign') },
    ]);
  });

  it('still reaches the team of a project with no client email', async () => {
    const { company, foreman } = await approvingCompany(server);
    const project = await company.addProject({ clientEmail: '' });
    await company.join(foreman.id, project.id);

    await foreman.send(
      routed(dailyReportChange(project.id), { copyClient: true, requestClientSignature: true }),
    );

    expect(await deliveredTo(server, foreman.email)).toMatchObject([WITH_LINK]);
  });
});

it('refuses a form that copies a user of another company', async () => {
  const { foreman, project } = await approvingCompany(server);
  const { admin: outsider } = await approvingCompany(server);

  const change = routed(dailyReportChange(project.id), { copyUserIds: [outsider.id] });

  expect(await foreman.push([change])).toMatchObject([{ status: 422 }]);
});

describe('a form that asks for the client’s signature', () => {
  async function approvedAndSigned() {
    const setUp = await formInApproval(server, { requestClientSignature: true });
    await approve(setUp.form, setUp.manager);
    await approve(setUp.form, setUp.superintendent);

    const [email] = await deliveredTo(server, setUp.project.clientEmail);
    await linkClient(server, linkIn(email)).sign('Ana Petrova');
    return setUp;
  }

  it('sends the client nothing while it is in approval', async () => {
    const { project } = await formInApproval(server, { requestClientSignature: true });

    expect(await deliveredTo(server, project.clientEmail)).toEqual([]);
  });

  it('gets the signature from the link that its approval sends', async () => {
    const { form, foreman } = await approvedAndSigned();

    expect((await foreman.pull()).recordsOf('signature')).toMatchObject([
      { recordId: form.id, signerName: 'Ana Petrova', signerRole: 'client' },
    ]);
  });

  it('prints that signature in the client’s signed copy', async () => {
    const { project } = await approvedAndSigned();

    const [{ attachments }] = await deliveredTo(server, project.clientEmail, /signed copy/);

    expect((await pagesOfPdf(attachments[0].content)).join()).toContain('Ana Petrova');
  });
});
