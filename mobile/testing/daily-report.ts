import { newPhone, tap } from './app';

export async function startDailyReport(phone = newPhone()) {
  phone.server.addProject();
  await phone.openSignedIn();
  await tap(/Harbor View Clinic/, /^Forms/, 'New', /Daily report/);
  return phone;
}
