import { daysFrom } from '@triplicate/domain/timecards/days';
import { expect, it } from 'vitest';
import {
  absent,
  approveTimecards,
  crewedCompany,
  sendTimecard,
  signed,
  voidTimecard,
  WORK_DAY,
  working,
} from '../../../dev/fixtures/timecards.ts';
import { testServer } from '../../testing/server.ts';

const THURSDAY = 3;

const server = await testServer();

/** The manager is on the first project only. The admin sees both. */
async function twoProjects() {
  const crewed = await crewedCompany(server);
  const other = await crewed.company.addProject();

  return {
    ...crewed,
    other,
    send: (project, crew, date) =>
      sendTimecard(crewed.admin, { projectId: project.id, crew, date }),
  };
}

const gridOf = (user, query = '') => user.get(`/api/timecards/week?date=${WORK_DAY}${query}`);

it('adds up each employee across projects', async () => {
  const { send, admin, project, other, jose, irina } = await twoProjects();
  await send(project, [working(jose, { regHours: '1.1' }), working(irina)]);
  await send(other, [working(jose, { regHours: '2.2', otHours: '0.5' })]);

  expect((await gridOf(admin)).rows).toMatchObject([
    { name: 'Irina Volkova', hours: { regHours: '8', otHours: '0' } },
    { name: 'José Peña', number: '007', hours: { regHours: '3.3', otHours: '0.5' } },
  ]);
});

it('adds up each day of the week, and no other', async () => {
  const { send, admin, project, jose } = await twoProjects();
  for (const date of ['2027-01-03', '2027-01-04', '2027-01-10', '2027-01-11']) {
    await send(project, [working(jose)], date);
  }

  const { days } = await gridOf(admin);

  expect(days.map((day) => day.hours.regHours)).toEqual(['8', '0', '0', '0', '0', '0', '8']);
});

it('starts the week on the company’s day', async () => {
  const { company, admin } = await twoProjects();

  await company.change({ weekStartsOn: 0 });

  expect((await gridOf(admin)).period).toEqual({ from: '2027-01-03', to: '2027-01-09' });
});

it('leaves out drafts and void cards', async () => {
  const { send, admin, project, jose } = await twoProjects();
  await sendTimecard(admin, { projectId: project.id, crew: [working(jose)] }, { intent: 'save' });
  await voidTimecard(admin, await send(project, [working(jose)]));

  expect((await gridOf(admin)).rows).toEqual([]);
});

it('marks a missing signature only for those who worked', async () => {
  const { send, admin, project, jose, irina, marcus } = await twoProjects();
  const signedJose = await signed(admin, { projectId: project.id }, working(jose));
  await send(project, [signedJose, working(irina), absent(marcus)]);

  const { rows } = await gridOf(admin);

  expect(rows.filter((row) => row.days[THURSDAY].shifts[0].unsigned)).toMatchObject([
    { name: 'Irina Volkova' },
  ]);
});

it('marks a day over 24 hours without showing the project that the viewer lacks', async () => {
  const { send, manager, project, other, jose } = await twoProjects();
  await send(project, [working(jose, { regHours: '12' })]);
  await send(other, [working(jose, { regHours: '13' })]);

  const { rows } = await gridOf(manager);

  expect(rows[0].days[THURSDAY]).toMatchObject({ overDay: true, shifts: [{ regHours: '12' }] });
});

it.each([
  ['0', false],
  ['0.25', true],
])('with 40 regular hours and %s more, the week’s mark is %s', async (regHours, overWeek) => {
  const { send, admin, project, other, jose } = await twoProjects();
  for (const date of daysFrom('2027-01-04', 5)) await send(project, [working(jose)], date);
  await send(other, [working(jose, { regHours, otHours: '6' })], '2027-01-09');

  expect((await gridOf(admin)).rows).toMatchObject([{ overWeek }]);
});

it('narrows to one project', async () => {
  const { send, admin, project, other, jose, irina } = await twoProjects();
  await send(project, [working(jose)]);
  await send(other, [working(irina)]);

  const { rows } = await gridOf(admin, `&projectId=${other.id}`);

  expect(rows).toMatchObject([{ name: 'Irina Volkova' }]);
});

it('names the cards that wait for approval', async () => {
  const { send, admin, project, jose, irina } = await twoProjects();
  await approveTimecards(admin, [await send(project, [working(jose)], '2027-01-06')]);
  const { id } = await send(project, [working(jose), working(irina)]);

  expect((await gridOf(admin)).waiting).toEqual({
    cards: [{ id, round: 1 }],
    hours: { regHours: '16', otHours: '0' },
  });
});
