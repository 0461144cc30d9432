import { isComplete } from '@triplicate/domain/forms/form';
import { isOpen } from '@triplicate/domain/purchasing/order';
import { signedContentOf } from '@triplicate/domain/purchasing/receipt';
import { isStanding } from '@triplicate/domain/tickets/ticket';
import { and, eq } from 'drizzle-orm';
import { TINY_PICTURE } from '@/dev/node/device';
import { decide } from '@/lib/approvals/decide';
import { approvals } from '@/lib/approvals/tables';
import { forms } from '@/lib/forms/tables';
import { findOrder } from '@/lib/purchasing/orders';
import { submitReceipt } from '@/lib/purchasing/receipts';
import { listRequests, submitRequest } from '@/lib/purchasing/requests';
import { purchaseOrders } from '@/lib/purchasing/tables';
import { attachSignature } from '@/lib/signatures/attached';
import { collectSignature } from '@/lib/signatures/collect';
import { findUnsent } from '@/lib/sync/unsent';
import { tickets } from '@/lib/tickets/tables';
import { listedGoods, receiptContent, requestContent } from '../../dev/fixtures/purchasing.ts';
import { inOrderOfEntry, markOf, type Work } from '../ledger.ts';
import type { Turn } from '../world.ts';
import { keysOf, maybeSigned, somePhotos } from './evidence.ts';
import { pickProject } from './projects.ts';

type Submitted = Pick<Work, 'kind' | 'recordId' | 'mark'>;

function noteSubmitted({ world, phone }: Turn, submitted: Submitted, mediaKeys: string[] = []) {
  world.ledger.note(phone.account(), { ...submitted, intent: 'submit', mediaKeys });
}

/** Corrects a request that the server refused, if there is one, or else makes a new one. */
export async function requestMaterial(turn: Turn) {
  const { ledger, lists } = turn.world;
  const account = turn.phone.account();
  const kind = 'materialRequest';

  const projectId = pickProject(turn, kind);
  if (!projectId) return;

  const requests = inOrderOfEntry(listRequests(account.db, { projectId }, 100));
  const refused = requests.find(({ id }) => findUnsent(account.db, id)?.refused);

  const mark = ledger.newMark();
  const lines = [listedGoods(lists.material, '100'), listedGoods(lists.material, '3.3')];
  const content = requestContent({ lines, note: mark });
  const { id } = submitRequest(account, { kind, projectId, requestId: refused?.id }, content);

  if (refused) ledger.giveUp(refused);
  noteSubmitted(turn, { kind, recordId: id, mark });
}

export async function receiveDelivery(turn: Turn) {
  const { world, phone, dice } = turn;
  const { db } = phone.account();

  const orders = db.select().from(purchaseOrders).orderBy(purchaseOrders.number).all();
  const picked = dice.pick(orders.filter(({ status }) => isOpen(status)));
  const order = picked && findOrder(db, picked.id);
  if (!order) return;

  const mark = world.ledger.newMark();
  const quantities = order.lines.map(({ qty }) => dice.pick(['60', '1.1', '2.2', qty]));
  const content = receiptContent(order, quantities, { note: mark, photos: await somePhotos(turn) });
  const signature = await maybeSigned(turn, {
    signerName: phone.user().name,
    signerRole: 'user',
    content: signedContentOf(content),
  });

  const editor = { kind: 'receipt', projectId: order.projectId, orderId: order.id } as const;
  const { id } = submitReceipt(phone.account(), editor, order, { ...content, signature });
  noteSubmitted(
    turn,
    { kind: 'receipt', recordId: id, mark },
    keysOf(...content.photos, signature),
  );
}

export async function decideApproval(turn: Turn) {
  const { world, phone, dice } = turn;
  const account = phone.account();

  const waiting = account.db
    .select({ form: forms, approval: approvals })
    .from(approvals)
    .innerJoin(forms, eq(forms.id, approvals.formId))
    .where(and(eq(approvals.approverId, phone.user().id), eq(approvals.decision, 'pending')))
    .all();
  const picked = dice.pick(inOrderOfEntry(waiting));
  if (!picked) return;

  const { form, approval } = picked;
  const decided = { kind: 'approval', recordId: approval.id } as const;

  if (dice.oneIn(3)) {
    const reason = world.ledger.newMark();
    decide(account, form, approval, { decision: 'rejected', reason });
    noteSubmitted(turn, { ...decided, mark: reason });
  } else {
    decide(account, form, approval, { decision: 'approved' });
    // Nothing is typed into an approval, so its id stands in for a mark.
    noteSubmitted(turn, { ...decided, mark: approval.id });
  }
}

export async function haveClientSign(turn: Turn) {
  const account = turn.phone.account();
  const all = account.db.select();

  const signable = [
    ...all
      .from(forms)
      .all()
      .filter(({ status }) => isComplete(status)),
    ...all
      .from(tickets)
      .all()
      .filter(({ status, signed }) => isStanding(status) && !signed),
  ];
  const record = turn.dice.pick(inOrderOfEntry(signable));
  if (!record) return;

  const mark = turn.world.ledger.newMark();
  const signing = { signerName: mark, signerRole: 'client', content: markOf(record) } as const;
  const signature = await collectSignature(account, TINY_PICTURE, signing);

  const kind = 'templateId' in record ? 'form' : 'ticket';
  const { id: recordId, projectId } = record;
  attachSignature(account, { kind, recordId, projectId, title: kind }, signature);
  noteSubmitted(turn, { kind: 'signature', recordId: signature.id, mark }, keysOf(signature));
}
