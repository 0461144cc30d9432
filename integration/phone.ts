import path from 'node:path';
import { dailyReport } from '@triplicate/domain/templates/library';
import { nodePhone, TINY_PICTURE } from '@/dev/node/device';
import { openAccount } from '@/lib/auth/account';
import { saveForm, startForm, submitForm } from '@/lib/forms/drafts';
import { keepPhotos } from '@/lib/media/photos';
import { release } from '@/lib/sync/outbox';
import { syncOnce } from '@/lib/sync/run';
import { findUnsent } from '@/lib/sync/unsent';
import { staffedCompany } from '../dev/fixtures/company.ts';

const MIGRATIONS = path.join(import.meta.dirname, '../mobile/migrations');

/** The app's own storage and sync code, signed in to a real server and synced once. */
export async function phoneOf(server, user) {
  const standIns = nodePhone({
    apiUrl: server.url,
    reachServer: (url, init) => phone.link(url, init),
    migrationsFolder: MIGRATIONS,
  });

  const phone = {
    ...standIns,
    account: await openAccount(standIns.device, user.token),
    /** Replace this to put faults between the phone and the server. */
    link: fetch,
    sync: () => syncOnce(phone.account),
    syncStateOf: (record) => findUnsent(phone.account.db, record.id)?.state ?? 'synced',

    /** Ends the app without warning, and starts it again as this user or another. */
    async restart(as = user) {
      phone.account.close();
      phone.link = fetch;
      phone.account = await openAccount(standIns.device, as.token);
    },
  };

  await phone.sync();
  return phone;
}

export function takePhotos(phone, count) {
  return keepPhotos(phone.account, Array(count).fill(TINY_PICTURE));
}

export function submitReport({ account }, project, answers = {}) {
  const draft = startForm(account, project.id, dailyReport);
  return submitForm(account, draft, { ...draft.values, work: 'Pulled feeders', ...answers });
}

/** Edits a draft and closes its editor. */
export function editDraft({ account }, draft, work) {
  const saved = saveForm(account, draft, { ...draft.values, work });
  release(account, draft.id);
  return saved;
}

export function draftReport(phone, project, work) {
  return editDraft(phone, startForm(phone.account, project.id, dailyReport), work);
}

export async function phoneWithSyncedReport(server) {
  const staffed = await staffedCompany(server);
  const phone = await phoneOf(server, staffed.foreman);
  const [photo] = await takePhotos(phone, 1);
  submitReport(phone, staffed.project, { photos: [photo] });
  await phone.sync();

  return { ...staffed, phone, photo };
}
