import { randomUUID } from 'node:crypto';
import { newWorker } from '@triplicate/domain/timecards/crew';
import { newEmployee, newTrade } from '../../dev/fixtures/lists.ts';
import { newPhone, tap } from './app';

export const TODAY = '2027-01-07';
export const YESTERDAY = '2027-01-06';

export const CREW = [
  'José Peña',
  'Irina Volkova',
  'Marcus Bell',
  'Alex Kim',
  'Grace Okafor',
  'Luis Ortega',
  'Kayla Brandt',
  'Andre Fontaine',
];

/** A phone at noon today, with a project and eight electricians. */
export function phoneWithCrew(projectDetails = {}) {
  const phone = newPhone();
  const { server, device } = phone;
  const project = server.addProject(projectDetails);
  const trade = newTrade('Electrician');
  const employees = CREW.map((name) => newEmployee(name, { tradeId: trade.id }));

  device.now = () => new Date(`${TODAY}T12:00`);
  server.viewer.company.timeZone = 'UTC';
  server.publish('trade', trade);
  employees.forEach((employee) => server.publish('employee', employee));

  /** Puts a card of the user's on the server, for the first `crewSize` of the crew. */
  function publishCard({ crewSize = 1, regHours = '8', ...details } = {}) {
    const crew = employees.slice(0, crewSize).map((employee) => {
      const worker = newWorker(employee, [trade]);
      return { ...worker, lines: [{ ...worker.lines[0], regHours, costCode: '26-0533' }] };
    });

    server.publish('timecard', {
      id: randomUUID(),
      projectId: project.id,
      date: YESTERDAY,
      crew,
      status: 'approved',
      reason: null,
      round: 1,
      flags: [],
      createdBy: server.viewer.user.id,
      authorName: server.viewer.user.name,
      createdAt: `${YESTERDAY}T23:00:00.000Z`,
      submittedAt: `${YESTERDAY}T23:00:00.000Z`,
      ...details,
    });
  }

  /** Syncs once, loses the signal, and opens the project. */
  async function openOffline() {
    await phone.openSignedIn();
    await phone.setOnline(false);
    await tap(/Harbor View Clinic/);
  }

  return { ...phone, publishCard, openOffline };
}
