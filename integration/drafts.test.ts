import { dailyReport } from '@triplicate/domain/templates/library';
import { expect, it } from 'vitest';
import { deleteForm, saveForm, startForm, submitForm } from '@/lib/forms/drafts';
import { listForms } from '@/lib/forms/queries';
import { staffedCompany } from '../dev/fixtures/company.ts';
import { testServer } from '../server/testing/server.ts';
import { draftReport, editDraft, phoneOf, submitReport } from './phone.ts';

const YEAR = 365 * 24 * 3_600_000;

const server = await testServer();

async function draftOnTwoDevices() {
  const { company, foreman, project } = await staffedCompany(server);
  const phone = await phoneOf(server, foreman);
  const draft = draftReport(phone, project, 'First words');
  await phone.sync();

  const tablet = await phoneOf(server, await company.signIn(foreman));
  const formsOn = ({ account }) => listForms(account.db, { projectId: project.id }, 10);
  return { phone, tablet, draft, project, formsOn };
}

it('holds a draft back while its editor is open', async () => {
  const { phone, project } = await draftOnTwoDevices();
  const open = startForm(phone.account, project.id, dailyReport);

  await phone.sync();

  expect(phone.syncStateOf(open)).toBe('local');
});

it('lets a draft go when the app was killed with it open', async () => {
  const { phone, project } = await draftOnTwoDevices();
  const open = startForm(phone.account, project.id, dailyReport);

  await phone.restart();

  expect(phone.syncStateOf(open)).toBe('pending');
});

it('keeps an edit made during the push', async () => {
  const { phone, draft, formsOn } = await draftOnTwoDevices();
  editDraft(phone, draft, 'Being sent');

  phone.link = (url, init) => {
    if (url.endsWith('/push')) saveForm(phone.account, draft, { work: 'Typed meanwhile' });
    return fetch(url, init);
  };
  await phone.sync();

  expect(formsOn(phone)).toMatchObject([{ summary: 'Typed meanwhile', syncState: 'local' }]);
});

it('never pulls over unsent work', async () => {
  const { phone, tablet, draft, formsOn } = await draftOnTwoDevices();
  editDraft(tablet, draft, 'From the tablet');
  await tablet.sync();
  saveForm(phone.account, draft, { work: 'Still typing' });

  await phone.sync();

  expect(formsOn(phone)).toMatchObject([{ summary: 'Still typing' }]);
});

it('lets an edit win over an earlier one made with the clock a year ahead', async () => {
  const { phone, tablet, draft, formsOn } = await draftOnTwoDevices();
  phone.device.now = () => new Date(Date.now() + YEAR);
  editDraft(phone, draft, 'Clock wrong');
  await phone.sync();

  phone.device.now = () => new Date();
  editDraft(phone, draft, 'Clock corrected');
  await phone.sync();
  await tablet.sync();

  expect(formsOn(tablet)).toMatchObject([{ summary: 'Clock corrected' }]);
});

it('sends records in the order they were made, whatever the clock says', async () => {
  const { phone, project, formsOn } = await draftOnTwoDevices();
  const first = submitReport(phone, project);
  phone.device.now = () => new Date(Date.now() - YEAR);
  submitReport(phone, project);

  await phone.sync();

  expect(formsOn(phone).find((form) => form.number === 1).id).toBe(first.id);
});

it('keeps its own version as a recovered draft when the form was submitted elsewhere', async () => {
  const { phone, tablet, draft, formsOn } = await draftOnTwoDevices();
  submitForm(tablet.account, draft, { ...draft.values, work: 'From the tablet' });
  await tablet.sync();
  editDraft(phone, draft, 'From the phone');

  await phone.sync();

  expect(formsOn(phone).sort((one, other) => one.recovered - other.recovered)).toMatchObject([
    { summary: 'From the tablet', status: 'submitted', recovered: false },
    { summary: 'From the phone', status: 'draft', recovered: true },
  ]);
});

it('removes a deleted draft from the other device', async () => {
  const { phone, tablet, draft, formsOn } = await draftOnTwoDevices();
  deleteForm(phone.account, draft);

  await phone.sync();
  await tablet.sync();

  expect(formsOn(tablet)).toEqual([]);
});
