import type { Employee } from '@triplicate/domain/lists/entries';
import { daysAfter, weekOf } from '@triplicate/domain/timecards/days';
import { isPresent, type Worker } from '@triplicate/domain/timecards/timecard';
import type { Member } from '../fixtures/company.ts';
import {
  absent,
  approveTimecards,
  rejectTimecard,
  sendTimecard,
  signed,
  working,
} from '../fixtures/timecards.ts';
import type { Clock } from './clock.ts';
import type { Demo } from './company.ts';
import { workingDaysAgo } from './days.ts';

const WORKING_DAYS = 12;
const MONDAY = 1;
const CODES = { conduit: '26-0533', wire: '26-0519', lighting: '26-5100' };

/** Mostly plain days, with some overtime, a split day, a sick day and one short shift. */
function dayOf(employee: Employee, place: number, daysAgo: number): Worker {
  const costCode = place % 3 === 2 ? CODES.wire : CODES.conduit;

  if (place === 5 && daysAgo % 5 === 2) return absent(employee);
  if (place === 1) {
    return working(
      employee,
      { costCode, regHours: '5' },
      { costCode: CODES.lighting, regHours: '3' },
    );
  }

  const regHours = place === 6 && daysAgo % 4 === 0 ? '4.5' : '8';
  const otHours = place < 5 && daysAgo % 3 === 0 ? '2' : '0';
  return working(employee, { costCode, regHours, otHours });
}

async function submitDay(
  clock: Clock,
  author: Member,
  projectId: string,
  employees: Employee[],
  daysAgo: number,
) {
  const { date, endOfShift } = workingDaysAgo(daysAgo);
  const at = clock.turnTo(endOfShift);

  const crew = await Promise.all(
    employees.map((employee, place) => {
      const worker = dayOf(employee, place, daysAgo);
      const signs = isPresent(worker) && !(place === 3 && daysAgo === 2);
      return signs ? signed(author, { projectId, date }, worker, at) : worker;
    }),
  );

  return sendTimecard(author, { projectId, date, crew }, { updatedAt: at });
}

export async function seedTimecards(demo: Demo) {
  const { clock, foreman, superintendent, manager, clinic, school, employees } = demo;
  const schoolCrew = employees.slice(6, 10);
  const clinicCrew = employees.filter((one) => !schoolCrew.includes(one));
  const atSchool = (daysAgo: number) =>
    submitDay(clock, superintendent, school.id, schoolCrew, daysAgo);

  for (let daysAgo = WORKING_DAYS; daysAgo > 0; daysAgo--) {
    const cards = [await submitDay(clock, foreman, clinic.id, clinicCrew, daysAgo)];
    if (daysAgo === 3) cards.push(await atSchool(daysAgo));

    clock.turnTo(workingDaysAgo(daysAgo - 1).morning);
    if (daysAgo > 2) await approveTimecards(manager, cards);
  }

  const miscoded = await atSchool(2);
  clock.turnTo(workingDaysAgo(1).morning);
  await rejectTimecard(manager, miscoded, `The lab feeders belong under ${CODES.wire}.`);

  await atSchool(1);
  // So that the week's grid has something to show on a Monday too.
  await atSchool(0);

  const lastWeek = weekOf(workingDaysAgo(5).date, MONDAY);
  clock.turnTo(workingDaysAgo(5).endOfShift);
  await manager.post('/api/payroll/exports', weekOf(daysAfter(lastWeek.from, -1), MONDAY));
}
