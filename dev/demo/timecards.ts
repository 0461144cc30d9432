import type { Employee } from '@triplicate/domain/lists/entries';
import { daysAfter, weekOf } from '@triplicate/domain/timecards/days';
import { isPresent, type Timecard, type Worker } from '@triplicate/domain/timecards/timecard';
import type { Member } from '../fixtures/company.ts';
import {
  absent,
  approveTimecards,
  rejectTimecard,
  sendTimecard,
  signed,
  working,
} from '../fixtures/timecards.ts';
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
  author: Member,
  projectId: string,
  employees: Employee[],
  daysAgo: number,
) {
  const { date, endOfShift } = workingDaysAgo(daysAgo);

  const crew = await Promise.all(
    employees.map((employee, place) => {
      const worker = dayOf(employee, place, daysAgo);
      const signs = isPresent(worker) && !(place === 3 && daysAgo === 2);
      return signs ? signed(author, { projectId, date }, worker, endOfShift) : worker;
    }),
  );

  return sendTimecard(author, { projectId, date, crew }, { updatedAt: endOfShift });
}

export async function seedTimecards(demo: Demo) {
  const { foreman, superintendent, manager, clinic, school, employees } = demo;
  const schoolCrew = employees.slice(6, 10);
  const clinicCrew = employees.filter((one) => !schoolCrew.includes(one));
  const settled: Timecard[] = [];

  for (let daysAgo = WORKING_DAYS; daysAgo > 0; daysAgo--) {
    const card = await submitDay(foreman, clinic.id, clinicCrew, daysAgo);
    if (daysAgo > 2) settled.push(card);
  }

  settled.push(await submitDay(superintendent, school.id, schoolCrew, 3));
  const miscoded = await submitDay(superintendent, school.id, schoolCrew, 2);
  await submitDay(superintendent, school.id, schoolCrew, 1);

  await approveTimecards(manager, settled);
  await rejectTimecard(manager, miscoded, `The lab feeders belong under ${CODES.wire}.`);

  const lastWeek = weekOf(workingDaysAgo(5).date, MONDAY);
  await manager.post('/api/payroll/exports', weekOf(daysAfter(lastWeek.from, -1), MONDAY));
}
