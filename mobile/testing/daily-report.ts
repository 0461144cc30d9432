import { newPhone, tap, type } from './app';

export async function startDailyReport(phone = newPhone()) {
  phone.server.addProject();
  await phone.openSignedIn();
  await tap(/Harbor View Clinic/, /^Forms/, 'New', /Daily report/);
  return phone;
}

export async function submitDailyReportOffline() {
  const phone = await startDailyReport();
  await phone.setOnline(false);
  await type('Work completed', 'Pulled feeders');
  await tap('Submit');
  return phone;
}
