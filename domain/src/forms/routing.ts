import * as z from 'zod';
import { emailSchema } from '../values/text.ts';

export const MAX_PEOPLE_PER_LIST = 50;
export const TOO_MANY_PEOPLE = `Name at most ${MAX_PEOPLE_PER_LIST} people`;

export const personIdsSchema = z.array(z.uuid()).max(MAX_PEOPLE_PER_LIST, TOO_MANY_PEOPLE);

/** Whom the author sends a form to. */
export const routingSchema = z.object({
  /** Those added by the author. The project's default approvers come on top. */
  approverIds: personIdsSchema.default([]),
  copyUserIds: personIdsSchema.default([]),
  /** For people with no account. */
  copyEmails: z.array(emailSchema).max(MAX_PEOPLE_PER_LIST, TOO_MANY_PEOPLE).default([]),
  copyClient: z.boolean().default(false),
  requestClientSignature: z.boolean().default(false),
});
export type Routing = z.infer<typeof routingSchema>;

export function routingOf(form: Routing): Routing {
  const { approverIds, copyUserIds, copyEmails, copyClient, requestClientSignature } = form;
  return { approverIds, copyUserIds, copyEmails, copyClient, requestClientSignature };
}

interface AddressBook {
  team: { email: string }[];
  /** Active users of the company. It must hold those whom the form copies. */
  colleagues: { id: string; email: string }[];
  /** Empty when the project has none. */
  clientEmail: string;
}

/** Who is emailed when a form is complete, each once: a request to sign is the client's copy too. */
export function recipientsOf(routing: Routing, { team, colleagues, clientEmail }: AddressBook) {
  const copied = colleagues.filter(({ id }) => routing.copyUserIds.includes(id));
  const readers = new Set(
    [...team, ...copied].map(({ email }) => email).concat(routing.copyEmails),
  );
  if (routing.copyClient && clientEmail) readers.add(clientEmail);

  const signer = routing.requestClientSignature && clientEmail ? clientEmail : null;
  return { readers: [...readers].filter((email) => email !== signer), signer };
}

/** Whom a form goes to beside the team, as its author named them. */
export function copiesOf(routing: Routing, people: { id: string; name: string }[]): string[] {
  const copied = people.filter(({ id }) => routing.copyUserIds.includes(id));
  const names = [...copied.map(({ name }) => name), ...routing.copyEmails];

  if (routing.requestClientSignature) return [...names, 'The client, to sign'];
  return routing.copyClient ? [...names, 'The client'] : names;
}
