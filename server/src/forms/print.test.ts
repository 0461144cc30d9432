import { expect, it } from 'vitest';
import {
  approve,
  approvingCompany,
  editChange,
  formInApproval,
  reject,
  sendForm,
} from '../../../dev/fixtures/approvals.ts';
import { pagesOfPdf } from '../../../dev/fixtures/documents.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

const download = (form, reader) => reader.request('GET', `/api/forms/${form.id}/pdf`);

async function textOfPdf(form, reader) {
  const response = await download(form, reader);
  return (await pagesOfPdf(await response.bytes())).join(' ').replace(/\s+/g, ' ');
}

it('prints the company, the project, the number and the answers', async () => {
  const { manager, submit } = await approvingCompany(server);

  expect(await textOfPdf(await submit(), manager)).toMatch(
    /Ridgeline Electric.*Daily report #1.*Harbor View Clinic.*Pulled feeders on level 2/,
  );
});

it('prints the approvals of the latest round only', async () => {
  const { form, foreman, manager } = await formInApproval(server);
  await reject(form, manager);
  await foreman.send(editChange(form, 'submit'));
  await approve(form, manager);

  const text = await textOfPdf(form, manager);

  expect(text).toContain('Maria Kowalski Waiting Omar Haddad Approved');
  expect(text).not.toContain('Rejected');
});

it('prints why a form is void', async () => {
  const { form, manager } = await formInApproval(server);
  await manager.post(`/api/forms/${form.id}/void`, { reason: 'Entered twice' });

  expect(await textOfPdf(form, manager)).toContain('Entered twice');
});

it.each([
  ['America/Los_Angeles', '2026-03-10T06:30:00.000Z', '11:30 PM'],
  ['Pacific/Auckland', '2026-03-08T11:30:00.000Z', '12:30 AM'],
])('prints a date picked near midnight in %s as that date', async (timeZone, updatedAt, time) => {
  const { company, project, foreman, manager } = await approvingCompany(server);
  await company.change({ timeZone });
  const form = await sendForm(
    foreman,
    dailyReportChange(project.id, { date: '2026-03-09' }, { updatedAt }),
  );

  const text = await textOfPdf(form, manager);

  expect(text).toContain('Mon, Mar 9, 2026');
  expect(text).toContain(`Mar 9, 2026, ${time}`);
});
