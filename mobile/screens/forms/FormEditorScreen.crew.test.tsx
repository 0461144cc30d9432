import { screen } from '@testing-library/react-native';
import { localDateOf } from '@triplicate/domain/values/dates';
import { newPhone, tap, type } from '@/testing/app';
import { submittedAnswers } from '@/testing/forms';
import { phoneWithCrew } from '@/testing/timecards';

async function startReportWithTimecardOn(date) {
  const { server, device, openSignedIn } = newPhone();
  const now = new Date().toISOString();
  const line = {
    tradeId: null,
    tradeName: 'Apprentice',
    costCode: '',
    regHours: '8',
    otHours: '1.5',
  };

  server.publish('timecard', {
    id: device.newId(),
    projectId: server.addProject().id,
    date,
    crew: [
      {
        employeeId: device.newId(),
        employeeName: 'Alex Kim',
        absence: null,
        lines: [line],
        signature: null,
      },
    ],
    status: 'submitted',
    reason: null,
    round: 1,
    flags: [],
    createdBy: server.viewer.user.id,
    authorName: 'Dana Reyes',
    createdAt: now,
    submittedAt: now,
  });

  await openSignedIn();
  await tap(/Harbor View Clinic/, /^Forms/, 'New', /Daily report/);
  await type('Work completed', 'Pulled feeders');
  return server;
}

it('fills the daily report’s crew and hours from today’s timecard in one tap', async () => {
  const server = await startReportWithTimecardOn(localDateOf(new Date()));

  await tap('Fill from the timecard');

  expect((await submittedAnswers(server)).crew).toMatchObject([
    {
      cells: { employee: { name: 'Alex Kim' }, trade: 'Apprentice', regHours: '8', otHours: '1.5' },
    },
  ]);
});

it('asks before it replaces rows that were typed', async () => {
  await startReportWithTimecardOn(localDateOf(new Date()));
  await tap('Add a row to Crew and hours');
  await type('Trade', 'Welder');

  await tap('Fill from the timecard', 'Cancel');

  expect(screen.getByLabelText('Trade')).toHaveDisplayValue('Welder');
});

it('offers another day’s timecard only once the report has that date', async () => {
  await startReportWithTimecardOn('2026-01-05');
  expect(screen.queryByText('Fill from the timecard')).toBeNull();

  await tap(/^Date: /);
  await type('Type the date', '2026-01-05');
  await tap('Done');

  expect(screen.getByText('Fill from the timecard')).toBeVisible();
});

it('fills in the trade of an employee who is picked', async () => {
  await phoneWithCrew().openSignedIn();
  await tap(/Harbor View Clinic/, /^Forms/, 'New', /Daily report/);

  await tap('Add a row to Crew and hours', /^Employee/, /José Peña/);

  expect(screen.getByLabelText('Trade')).toHaveDisplayValue('Electrician');
});
