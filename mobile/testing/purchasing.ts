import { screen } from '@testing-library/react-native';
import { outbox } from '@/lib/sync/tables';
import { setSession } from '@/store/sessionStore';
import { issuedOrder } from '../../dev/fixtures/purchasing.ts';
import { newPhone, signedInAccount, storedRows, tap } from './app';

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

/** Ends the app with no chance to save, and opens Materials again. */
export async function killAndReopen(phone) {
  signedInAccount().close();
  await screen.unmount();
  setSession({ status: 'opening' });

  await phone.open();
  await goToMaterials();
}

/** The content of each record that is waiting to be sent. */
export function unsentContents() {
  const entries = storedRows(outbox);
  return entries.map((entry) => entry.content);
}
