import type { Kind } from '@triplicate/domain/sync/kinds';
import { formSignables } from '../forms/signable.ts';
import { refusal } from '../http/refusals.ts';
import { ticketSignables } from '../tickets/signable.ts';
import type { Signable } from './signable.ts';

export function signableOf(kind: Kind): Signable {
  const signable = [...formSignables, ...ticketSignables].find((one) => one.kind === kind);
  if (!signable) throw refusal(422, 'A client can’t sign this kind of record.');
  return signable;
}
