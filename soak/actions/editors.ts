import type { Form } from '@triplicate/domain/forms/form';
import { routingSchema } from '@triplicate/domain/forms/routing';
import type { Kind } from '@triplicate/domain/sync/kinds';
import { labourLine, materialLine } from '@triplicate/domain/tickets/lines';
import { signedWorkOf } from '@triplicate/domain/tickets/signed-work';
import type { Ticket } from '@triplicate/domain/tickets/ticket';
import { signedContentOf } from '@triplicate/domain/timecards/signing';
import type { Timecard } from '@triplicate/domain/timecards/timecard';
import { deleteForm, saveForm, submitForm } from '@/lib/forms/drafts';
import { findProject } from '@/lib/projects/queries';
import { deleteTicket, saveTicket, submitTicket } from '@/lib/tickets/drafts';
import { deleteTimecard, saveTimecard, submitTimecard } from '@/lib/timecards/drafts';
import { WORK_DAY, working } from '../../dev/fixtures/timecards.ts';
import type { Turn } from '../world.ts';
import { keysOf, maybeSigned, somePhotos } from './evidence.ts';

/** A form, timecard or ticket that is open on a phone. */
export interface Editor {
  kind: Kind;
  record: Form | Timecard | Ticket;
  /** Fills it in anew, and gives the keys of its pictures. */
  write(intent: 'save' | 'submit', mark: string): Promise<string[]>;
  remove(): void;
}

export function formEditor(turn: Turn, form: Form): Editor {
  const { world, phone, dice } = turn;

  async function write(intent: 'save' | 'submit', mark: string) {
    const teamIds = findProject(phone.account().db, form.projectId)?.teamIds ?? [];
    const teammates = world.people.filter(
      ({ id }) => teamIds.includes(id) && id !== form.createdBy,
    );
    const routing = routingSchema.parse({
      approverIds: teammates.slice(0, dice.pick([2, 1, 0])).map(({ id }) => id),
      copyUserIds: [world.admin.id],
      copyEmails: ['inspector@example.test', world.admin.email],
    });
    const photos = await somePhotos(turn);

    const store = intent === 'save' ? saveForm : submitForm;
    store(phone.account(), form, { date: WORK_DAY, work: mark, photos }, routing);
    return keysOf(...photos);
  }

  return { kind: 'form', record: form, write, remove: () => deleteForm(phone.account(), form) };
}

export function timecardEditor(turn: Turn, card: Timecard): Editor {
  const { world, phone, dice } = turn;

  async function write(intent: 'save' | 'submit', mark: string) {
    const hours = { regHours: dice.pick(['8', '7.5', '12']), otHours: dice.pick(['0', '4.25']) };
    const worker = working(world.lists.employee, { ...hours, costCode: mark });
    const signature = await maybeSigned(turn, {
      signerName: worker.employeeName,
      signerRole: 'employee',
      content: signedContentOf({ ...card, date: WORK_DAY }, worker),
    });

    const store = intent === 'save' ? saveTimecard : submitTimecard;
    store(phone.account(), card, { date: WORK_DAY, crew: [{ ...worker, signature }] });
    return keysOf(signature);
  }

  const remove = () => deleteTimecard(phone.account(), card);
  return { kind: 'timecard', record: card, write, remove };
}

export function ticketEditor(turn: Turn, ticket: Ticket): Editor {
  const { world, phone, dice } = turn;
  const { employee, trade, material } = world.lists;

  async function write(intent: 'save' | 'submit', mark: string) {
    const work = {
      orderedBy: 'Ana Petrova',
      description: mark,
      labour: [labourLine(employee, trade, dice.pick(['8', '1.5']), dice.pick(['0', '2']))],
      materials: [materialLine(material, dice.pick(['10', '2.5']))],
      photos: await somePhotos(turn),
    };
    const signature = await maybeSigned(turn, {
      signerName: work.orderedBy,
      signerRole: 'client',
      content: signedWorkOf({ ...ticket, ...work }),
    });

    const store = intent === 'save' ? saveTicket : submitTicket;
    store(phone.account(), ticket, { ...work, signature });
    return keysOf(...work.photos, signature);
  }

  const remove = () => deleteTicket(phone.account(), ticket);
  return { kind: 'ticket', record: ticket, write, remove };
}
