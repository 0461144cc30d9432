import { expect, it } from 'vitest';
import { staffedCompany } from '../../../dev/fixtures/company.ts';
import { dailyReportChange } from '../../../dev/fixtures/forms.ts';
import {
  linkClient,
  openLinkOf,
  reportToSignChange,
  signedInPersonChange,
} from '../../../dev/fixtures/signing.ts';
import { testServer } from '../../testing/server.ts';

const server = await testServer();

/** A stored report, and the unsent change with its client's signature. */
async function signedOnSite(reportChange = dailyReportChange) {
  const staff = await staffedCompany(server);
  const { foreman, manager, project } = staff;

  const form = await foreman.send(reportChange(project.id));
  const record = { kind: 'form', recordId: form.id, projectId: project.id };
  const signatures = async () => (await manager.get(`/api/signatures/form/${form.id}`)).signatures;

  return {
    ...staff,
    form,
    record,
    signatures,
    change: await signedInPersonChange(foreman, record),
  };
}

it('keeps who collected a signature', async () => {
  const { foreman, change, signatures } = await signedOnSite();

  await foreman.send(change);

  expect(await signatures()).toMatchObject([{ collectorName: 'Dana Reyes', clockFlagged: false }]);
});

it('flags a signature from a device whose clock is off', async () => {
  const { foreman, change, signatures } = await signedOnSite();

  await foreman.push([change], new Date(Date.now() + 11 * 60_000));

  expect(await signatures()).toMatchObject([{ clockFlagged: true }]);
});

it('stores a signature that is sent twice once', async () => {
  const { foreman, change, signatures } = await signedOnSite();

  await foreman.send(change);
  await foreman.send(change);

  expect(await signatures()).toHaveLength(1);
});

it('uses up the emailed link', async () => {
  const { foreman, change, form } = await signedOnSite(reportToSignChange);
  const link = linkClient(server, await openLinkOf(server, form.id));

  await foreman.send(change);

  expect((await link.open()).state).toBe('signed');
});

it('keeps both signatures when the link was used before the phone had signal', async () => {
  const { foreman, change, form, signatures } = await signedOnSite(reportToSignChange);
  await linkClient(server, await openLinkOf(server, form.id)).sign('Tom Berg');

  await foreman.send(change);

  expect(await signatures()).toHaveLength(2);
});

it('refuses a signature on a draft', async () => {
  const { foreman, change } = await signedOnSite((id) =>
    dailyReportChange(id, {}, { intent: 'save' }),
  );

  expect(await foreman.push([change])).toMatchObject([{ status: 422 }]);
});

it('refuses a signature on another company’s form', async () => {
  const { record } = await signedOnSite();
  const { foreman: outsider, project } = await staffedCompany(server);

  const change = await signedInPersonChange(outsider, { ...record, projectId: project.id });

  expect(await outsider.push([change])).toMatchObject([{ status: 422 }]);
});

it('refuses a picture that someone else uploaded', async () => {
  const { manager, change } = await signedOnSite();

  expect(await manager.push([change])).toMatchObject([{ status: 422 }]);
});

it('refuses a signature that is already on another form', async () => {
  const { foreman, project, change } = await signedOnSite();
  await foreman.send(change);
  const other = await foreman.send(dailyReportChange(project.id));

  const reused = {
    ...change,
    id: crypto.randomUUID(),
    content: { ...change.content, recordId: other.id },
  };

  expect(await foreman.push([reused])).toMatchObject([{ status: 422 }]);
});

it('refuses a field user’s signature on a change order request', async () => {
  const { foreman, record } = await signedOnSite();

  const change = await signedInPersonChange(foreman, { ...record, kind: 'changeOrder' });

  expect(await foreman.push([change])).toMatchObject([{ status: 403 }]);
});
