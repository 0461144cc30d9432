import assert from 'node:assert/strict';
import type { PulledRow } from '@triplicate/domain/sync/protocol';
import { TINY_PICTURE } from '@/dev/node/device';
import type { Member } from '../../dev/fixtures/company.ts';
import { holds, type Work } from '../ledger.ts';
import type { World } from '../world.ts';
import type { Holdings } from './holdings.ts';

/** Where a piece of work ended up. */
export interface Ending {
  kind: Work['kind'];
  place: 'submitted' | 'draft' | 'recovered' | 'overwritten' | 'refused';
}

const nameOf = ({ kind, intent, mark }: Work) => `“${mark}” (${intent} of a ${kind})`;

function isSubmitted({ kind, record }: PulledRow): boolean {
  if (kind === 'approval') return record?.decidedAt !== null;
  return record?.status !== 'draft' && record?.status !== 'open';
}

function copiesOf(work: Work, rows: PulledRow[]): PulledRow[] {
  return rows.filter(({ kind, record }) => kind === work.kind && holds(record, work.mark));
}

async function checkPictures(work: Work, { record }: PulledRow, reader: Member): Promise<void> {
  for (const key of work.mediaKeys) {
    const response = await reader.request('GET', `/media/${key}`);
    const picture = Buffer.from(await response.arrayBuffer()).toString('base64');

    const whole = holds(record, key) && TINY_PICTURE.endsWith(`,${picture}`);
    assert(whole, `${nameOf(work)} is on the server without one of its pictures`);
  }
}

function isHeldWithReason(work: Work, { user, rows, unsent, mediaKeys }: Holdings): boolean {
  const explained = copiesOf(work, rows).some(({ id }) =>
    unsent.some(({ recordId, problem }) => recordId === id && problem),
  );
  const whole = work.mediaKeys.every((key) => mediaKeys.includes(key));

  return user.email === work.email && explained && whole;
}

/** Nobody else can read a draft, so its author is given back whatever access they had lost. */
async function pullAsAuthor({ company, people }: World, email: string) {
  const author = people.find((person) => person.email === email);
  assert(author);

  await company.changeUser(author.id, { active: true, role: 'admin' });
  return { author, rows: (await author.pull()).rows };
}

/**
 * Every submitted record is on the server once with its pictures, or on its phone with a reason.
 * Typed drafts are followed too: only a write from another device may replace one.
 */
export async function checkNothingLost(
  world: World,
  everyPhone: Holdings[],
  inOffice: PulledRow[],
): Promise<Ending[]> {
  const { admin, ledger } = world;
  const pulls = new Map<string, Awaited<ReturnType<typeof pullAsAuthor>>>();

  async function placeOfDraft(work: Work): Promise<Ending['place']> {
    const pulled = pulls.get(work.email) ?? (await pullAsAuthor(world, work.email));
    pulls.set(work.email, pulled);

    const rivals = ledger.entries.filter((one) => one !== work && one.recordId === work.recordId);
    const contested = rivals.some(({ deviceId }) => deviceId !== work.deviceId);
    const submittedBefore = rivals.some(({ intent }) => intent === 'submit');
    const [copy, ...doubles] = copiesOf(work, pulled.rows);

    if (!copy) {
      assert(work.intent === 'save' && (contested || submittedBefore), `${nameOf(work)} is lost`);
      return 'overwritten';
    }

    assert(doubles.length === 0, `${nameOf(work)} is in more than one draft`);
    await checkPictures(work, copy, pulled.author);
    if (work.intent === 'save' && copy.id === work.recordId) return 'draft';

    assert(contested || submittedBefore, `${nameOf(work)} became a draft with no conflict`);
    return 'recovered';
  }

  async function placeOf(work: Work): Promise<Ending['place']> {
    const [copy, ...doubles] = copiesOf(work, inOffice).filter(isSubmitted);

    if (copy) {
      assert(work.intent === 'submit', `${nameOf(work)} was submitted by nobody`);
      assert(doubles.length === 0, `${nameOf(work)} is on the server more than once`);
      await checkPictures(work, copy, admin);
      return 'submitted';
    }

    const held = everyPhone.some((holdings) => isHeldWithReason(work, holdings));
    return held ? 'refused' : placeOfDraft(work);
  }

  const endings = [];
  for (const work of ledger.entries.filter(
    ({ givenUp, intent }) => !givenUp && intent !== 'delete',
  )) {
    endings.push({ kind: work.kind, place: await placeOf(work) });
  }
  return endings;
}
