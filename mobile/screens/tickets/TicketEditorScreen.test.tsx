import { act, screen } from '@testing-library/react-native';
import { tickets } from '@/lib/tickets/tables';
import { blankTimecard, saveTimecard } from '@/lib/timecards/drafts';
import { newPhone, sign, signedInAccount, storedRows, tap, tick, type } from '@/testing/app';
import { newEmployee, newMaterial, newTrade } from '../../../dev/fixtures/lists.ts';

const electrician = newTrade('Electrician', { regularRate: '50', overtimeRate: '75' });
const jose = newEmployee('José Peña', { tradeId: electrician.id });

const storedTickets = () => storedRows(tickets);
const total = (text) => screen.findByLabelText(`Total: ${text}`);

async function openProject(prepare = (_server, _project) => {}) {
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

async function startTicket(prepare?) {
  const phone = await openProject(prepare);
  await tap(/^T&M tickets/, 'New');
  return phone;
}

async function addLabour(regular, overtime = '') {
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

async function addUnlisted() {
  await tap('Add material or equipment', 'Add something not listed');
  await type('Item', 'Putty pads');
  await type('Quantity', '4');
}

async function writeTicket() {
  const phone = await startTicket();
  await type('Ordered by', 'Ana Petrova');
  await type('Extra work', 'Moved the feeders');
  await addLabour('8', '2');
  await addBoxes('10');
  return phone;
}

it('has no tile without the project management module', async () => {
  await openProject((server) => (server.viewer.company.modules.pm = false));

  await screen.findByRole('button', { name: /^Forms/ });
  expect(screen.queryByText('T&M tickets')).toBeNull();
});

it('shows 582.50 for 8 h at 50, 2 h at 75 and 10 units at 3.25', async () => {
  await writeTicket();

  expect(await total('$582.50')).toBeVisible();
});

it('uses the project’s rate in place of the company’s', async () => {
  await startTicket((server, project) =>
    server.publish(
      'trade',
      newTrade('Electrician', {
        projectId: project.id,
        overridesId: electrician.id,
        regularRate: '80',
      }),
    ),
  );

  await addLabour('7,5');

  expect(await total('$600.00')).toBeVisible();
});

it('takes the rate of another trade', async () => {
  await startTicket();
  await addLabour('8');

  await tap('Trade: Electrician', 'Foreman');

  expect(await total('$800.00')).toBeVisible();
});

it('takes new rates while the ticket is open', async () => {
  const { server, setOnline } = await writeTicket();
  server.publish('trade', { ...electrician, regularRate: '60' });
  await setOnline(true);
  await setOnline(false);

  await tap('Keep open', /Moved the feeders/);

  expect(await total('$662.50')).toBeVisible();
});

it('starts its labour from that day’s timecard', async () => {
  const { project } = await openProject();
  const card = blankTimecard(signedInAccount(), project.id);
  const line = {
    tradeId: electrician.id,
    tradeName: 'Electrician',
    costCode: '',
    regHours: '8',
    otHours: '2',
  };
  const worker = {
    employeeId: jose.id,
    employeeName: jose.name,
    absence: null,
    signature: null,
    lines: [line],
  };
  await act(async () => saveTimecard(signedInAccount(), card, { date: card.date, crew: [worker] }));

  await tap(/^T&M tickets/, 'New', 'Copy that day’s timecard', 'Select all 1', 'Add 1 employee');

  expect(await total('$550.00')).toBeVisible();
});

it('shows an unlisted line as unpriced', async () => {
  await writeTicket();

  await addUnlisted();

  expect(await total('$582.50 + unpriced')).toBeVisible();
});

it('keeps the other lines when one is removed', async () => {
  await writeTicket();
  await addUnlisted();

  await tap('Remove Square box', 'Remove', 'Remove José Peña', 'Remove', 'Keep open');

  expect(storedTickets()).toMatchObject([
    { labour: [], materials: [{ name: 'Putty pads', quantity: '4' }] },
  ]);
});

it('keeps the second worker’s hours when the first is removed', async () => {
  await startTicket((server) =>
    server.publish('employee', newEmployee('Alex Kim', { tradeId: electrician.id })),
  );
  await addLabour('8');
  await tap('Collapse José Peña', 'Add labour');
  await tick(/Alex Kim/);
  await tap('Add 1 employee');
  await type('Regular hours', '3');

  await tap('Remove José Peña', 'Remove');

  expect(await total('$150.00')).toBeVisible();
  expect(screen.getByLabelText('Regular hours')).toHaveDisplayValue('3');
});

it.each(['Submit', 'Sign in person'])('blocks %s on an empty ticket', async (button) => {
  await startTicket();

  await tap(button);

  expect(await screen.findByRole('alert', { name: 'Describe the extra work' })).toBeVisible();
  expect(screen.getByRole('alert', { name: 'Add labour, material or equipment' })).toBeVisible();
});

it('blocks a submit at a line with no hours', async () => {
  await startTicket();
  await addLabour('');

  await tap('Submit');

  expect(await screen.findByRole('alert', { name: 'Enter the hours' })).toBeVisible();
});

it('shows the client hours and quantities, but no prices', async () => {
  await writeTicket();

  await tap('Sign in person');

  expect(await screen.findByText('8 h + 2 h OT')).toBeVisible();
  expect(screen.getByText('10 ea')).toBeVisible();
  expect(screen.queryByText(/\$/)).toBeNull();
});

describe('once the client has signed', () => {
  beforeEach(async () => {
    await writeTicket();
    await tap('Sign in person', 'Sign');
    await sign();
    await screen.findByText(/^Signed \w+/);
  });

  it('still shows no prices', () => {
    expect(screen.queryByText(/\$/)).toBeNull();
  });

  it('has saved the signature', () => {
    expect(storedTickets()).toMatchObject([{ signature: { signerName: 'Ana Petrova' } }]);
  });

  it('warns that a change removes the signature', async () => {
    await tap('Change the ticket');

    expect(await screen.findByText('Change a signed ticket?')).toBeVisible();
  });

  it('saves a change without the signature', async () => {
    await tap('Change the ticket', 'Change');
    await type('Regular hours', '9');
    await tap('Keep open');

    expect(storedTickets()).toMatchObject([{ signature: null, costTotal: '632.50' }]);
  });

  it('shows the submitted ticket’s costs on request', async () => {
    await tap('Submit', /Moved the feeders/, 'Show costs');

    expect(await total('$582.50')).toBeVisible();
  });
});

it('asks for the signature by email', async () => {
  await writeTicket();

  await tick(/Ask for the signature by email/);
  await tap('Submit');

  await screen.findByText('pending');
  expect(storedTickets()).toMatchObject([{ status: 'submitted', requestSignature: true }]);
});

it('lets the client sign after the submit', async () => {
  await writeTicket();

  await tap('Submit', /Moved the feeders/, 'Sign in person', 'Continue to sign');
  await type('Signer’s name', 'Ana Petrova');
  await sign();

  expect(await screen.findByText('Signed')).toBeVisible();
});

it('deletes an open ticket', async () => {
  await startTicket();

  await tap('Delete ticket', 'Delete');

  expect(await screen.findByText('No T&M tickets yet')).toBeVisible();
});

it('goes back from the client’s view to the editor', async () => {
  await writeTicket();

  await tap('Sign in person', 'Back');

  expect(await screen.findByLabelText('Extra work')).toHaveDisplayValue('Moved the feeders');
});

it('takes the open list away when the module is turned off', async () => {
  const phone = await openProject();
  await tap(/^T&M tickets/);
  phone.server.viewer.company.modules.pm = false;

  await phone.setOnline(true);

  expect(await screen.findByText('This list is no longer here')).toBeVisible();
});

it('leaves nothing behind of a new ticket that is untouched', async () => {
  await startTicket();

  await tap('Back');

  expect(storedTickets()).toEqual([]);
});

it('stores an untouched ticket before the camera opens', async () => {
  const { device } = await startTicket();
  jest.spyOn(device.camera, 'take').mockResolvedValue([]);

  await tap('Add photo', 'Camera');

  expect(storedTickets()).toHaveLength(1);
});

it('offers the name that ordered the last ticket', async () => {
  await writeTicket();

  await tap('Keep open', 'New', 'Ana Petrova');

  expect(screen.getByLabelText('Ordered by')).toHaveDisplayValue('Ana Petrova');
});
