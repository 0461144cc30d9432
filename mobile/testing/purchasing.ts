import { outbox } from '@/lib/sync/tables';
import { issuedOrder } from '../../dev/fixtures/purchasing.ts';
import { newPhone, storedRows, tap } from './app';

export function goToMaterials() {
  return tap(/Harbor View Clinic/, /^Materials/);
}

/** Opens Materials with no signal. `publish` first puts rows on the server, given it and the project. */
export async function openMaterials(publish = () => {}) {
  const phone = newPhone();
  publish(phone.server, phone.server.addProject());

  await phone.openSignedIn();
  await phone.setOnline(false);
  await goToMaterials();
  return phone;
}

export async function startReceiving(lines) {
  const phone = await openMaterials((server, project) =>
    server.publish('purchaseOrder', issuedOrder(project.id, lines)),
  );

  await tap(/PO-0001/);
  return phone;
}

export async function killAndReopen(phone) {
  await phone.restart();
  await goToMaterials();
}

/** The content of each record that is waiting to be sent. */
export function unsentContents() {
  const entries = storedRows(outbox);
  return entries.map((entry) => entry.content);
}
