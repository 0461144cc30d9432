import { screen } from '@testing-library/react-native';
import { tickets } from '@/lib/tickets/tables';
import { newEmployee, newMaterial, newTrade } from '../../dev/fixtures/lists.ts';
import { newPhone, storedRows, tap, tick, type } from './app';

export const electrician = newTrade('Electrician', { regularRate: '50', overtimeRate: '75' });
export const jose = newEmployee('José Peña', { tradeId: electrician.id });

export const storedTickets = () => storedRows(tickets);
export const findTotal = (text) => screen.findByLabelText(`Total: ${text}`);

export async function openProject(prepare = (_server, _project) => {}) {
  const phone = newPhone();
  const project = phone.server.addProject();
  phone.server.publish('trade', electrician);
  phone.server.publish('trade', newTrade('Foreman', { regularRate: '100' }));
  phone.server.publish('employee', jose);
  phone.server.publish('material', newMaterial('Square box', { unitPrice: '3.25' }));
  prepare(phone.server, project);

  await phone.openSignedIn();
  await phone.setOnline(false);
  await tap(/Harbor View Clinic/);
  return { ...phone, project };
}

export async function startTicket(prepare?) {
  const phone = await openProject(prepare);
  await tap(/^T&M tickets/, 'New');
  return phone;
}

export async function addLabour(regular, overtime = '') {
  await tap('Add labour');
  await tick(/José Peña/);
  await tap('Add 1 employee');
  await type('Regular hours', regular);
  await type('Overtime hours', overtime);
}

async function addBoxes(quantity) {
  await tap('Add material or equipment', /Square box/);
  await type('Quantity (ea)', quantity);
}

export async function addUnlisted() {
  await tap('Add material or equipment', 'Add something not listed');
  await type('Item', 'Putty pads');
  await type('Quantity', '4');
}

export async function writeTicket() {
  const phone = await startTicket();
  await type('Ordered by', 'Ana Petrova');
  await type('Extra work', 'Moved the feeders');
  await addLabour('8', '2');
  await addBoxes('10');
  return phone;
}
