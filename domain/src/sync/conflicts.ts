import type { Change, Intent } from './protocol.ts';

/** Which device last wrote a record, and when by the server's clock. */
export interface Edit {
  deviceId: string;
  revision: number;
  updatedAt: Date;
}

/** The device behind a push, with the two clocks read at that moment. */
export interface Sender {
  deviceId: string;
  sentAt: Date;
  receivedAt: Date;
}

/** A time read from the sender's clock, corrected by how far that clock is off. */
export function serverTimeOf(deviceTime: string, { sentAt, receivedAt }: Sender): Date {
  const age = Math.max(0, sentAt.getTime() - Date.parse(deviceTime));
  return new Date(receivedAt.getTime() - age);
}

export function editOf(change: Change, sender: Sender): Edit {
  return {
    deviceId: sender.deviceId,
    revision: change.revision,
    updatedAt: serverTimeOf(change.updatedAt, sender),
  };
}

function isLater(incoming: Edit, stored: Edit): boolean {
  if (incoming.deviceId === stored.deviceId) return incoming.revision > stored.revision;
  return incoming.updatedAt >= stored.updatedAt;
}

export interface StoredEdit extends Edit {
  createdBy: string;
  projectId: string;
  editable: boolean;
  deleted: boolean;
}

interface IncomingEdit extends Edit {
  userId: string;
  projectId: string;
  intent: Intent;
}

export interface Refusal {
  status: 403 | 409 | 422;
  message: string;
}

/** Why an incoming change may not replace the stored record, or null if it may. */
export function conflictWith(stored: StoredEdit, incoming: IncomingEdit): Refusal | null {
  if (stored.createdBy !== incoming.userId) {
    return { status: 403, message: 'Only its author can change this record.' };
  }
  if (stored.projectId !== incoming.projectId) {
    return { status: 422, message: 'A record can’t move to another project.' };
  }
  if (!stored.editable) return { status: 409, message: 'This record was already submitted.' };
  if (incoming.intent === 'submit') return null;
  if (stored.deleted) return { status: 409, message: 'This draft was deleted.' };
  if (isLater(incoming, stored)) return null;
  return { status: 409, message: 'This draft has a newer edit.' };
}
