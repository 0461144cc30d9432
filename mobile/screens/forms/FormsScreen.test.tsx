import { screen } from '@testing-library/react-native';
import { dailyReport, rfi } from '@triplicate/domain/templates/library';
import { choose, newPhone, tap, type } from '@/testing/app';
import { phoneOnTeam } from '@/testing/approvals';

async function openForms() {
  const { server, device, openSignedIn } = newPhone();
  const project = server.addProject();

  function publish({ id: templateId, name, category }, details) {
    server.publish('form', {
      id: device.newId(),
      projectId: project.id,
      templateId,
      templateVersion: 1,
      name,
      category,
      summary: '',
      flags: [],
      createdBy: device.newId(),
      authorName: 'Maria Kowalski',
      submittedAt: details.createdAt,
      ...details,
    });
  }

  publish(dailyReport, {
    number: 1,
    status: 'approved',
    values: { tomorrow: 'Meet José on the roof' },
    createdAt: new Date(2026, 0, 5, 23, 30).toISOString(),
  });
  publish(rfi, { number: 2, status: 'submitted', values: {}, createdAt: new Date().toISOString() });

  await openSignedIn();
  await tap(/Harbor View Clinic/, /^Forms/);
}

const titles = () => screen.queryAllByText(/ #\d$/).map(({ props }) => props.children);

it('lists the newest form first', async () => {
  await openForms();

  expect(titles()).toEqual(['RFI #2', 'Daily report #1']);
});

it.each([
  ['Type', 'RFI', 'RFI #2'],
  ['Status', 'Approved', 'Daily report #1'],
  ['Date', 'Last 7 days', 'RFI #2'],
])('filters by %s', async (filter, option, title) => {
  await openForms();

  await tap(`${filter}: any`);
  await choose(option);

  expect(titles()).toEqual([title]);
});

it('finds the forms of one day, up to its last hour', async () => {
  await openForms();

  await tap('Date: any');
  await choose('Pick a day');
  await type('Type the date', '2026-01-05');
  await tap('Done');

  expect(titles()).toEqual(['Daily report #1']);
});

it('searches the answers, whatever the accents', async () => {
  await openForms();

  await tap('Search');
  await type('Search forms', 'roof jose');

  expect(titles()).toEqual(['Daily report #1']);
});

it('says so when nothing matches', async () => {
  await openForms();

  await tap('Search');
  await type('Search forms', 'crane');

  expect(screen.getByText('No forms match')).toBeVisible();
});

it('takes no form on a closed project', async () => {
  await phoneOnTeam({ status: 'closed' }).openProject();

  await tap(/^Forms/);

  await screen.findByText('This project closed without any.');
  expect(screen.queryByRole('button', { name: 'New' })).toBeNull();
});

it('counts the user’s own rejected forms on the tile', async () => {
  const phone = phoneOnTeam();
  phone.publishForm(phone.dana, { status: 'rejected' });
  phone.publishForm(phone.maria, { status: 'rejected' });

  await phone.openProject();

  expect(await screen.findByRole('button', { name: 'Forms, 1 rejected' })).toBeVisible();
});
