import { act, fireEvent, screen } from '@testing-library/react-native';
import { timecards } from '@/lib/timecards/tables';
import { passTime, sign, storedRows, tap, tick, type } from '@/testing/app';
import { CREW, phoneWithCrew, TODAY, YESTERDAY } from '@/testing/timecards';

const THREE = CREW.slice(0, 3);

const storedCards = () => storedRows(timecards);
const todaysCrew = () => storedCards().find((card) => card.round === 0).crew;
const signerNames = () => todaysCrew().flatMap((worker) => worker.signature?.signerName ?? []);

async function startCard(names, phone = phoneWithCrew()) {
  await phone.openOffline();
  await tap(/^Timecards/, 'New', 'Add employees');
  await tick(...names.map((name) => new RegExp(name)));
  await tap(/^Add \d/);
  return phone;
}

async function startWithHours(names, phone) {
  const started = await startCard(names, phone);
  await tap(/Set hours for everyone/, 'Apply');
  return started;
}

async function passThePhone(count) {
  await tap(/Collect signatures/);

  for (let turn = 1; turn <= count; turn++) {
    await screen.findByText(`Signature ${turn} of ${count}`);
    await sign();
  }
  await screen.findByText('No signatures are missing');
}

it('shows signer and time for each signature of three employees', async () => {
  const { device } = await startWithHours(THREE);
  await tap(/Collect signatures/);
  for (const turn of [1, 2, 3]) {
    await screen.findByText(`Signature ${turn} of 3`);
    device.now = () => new Date(`${TODAY}T15:3${turn}Z`);
    await sign();
  }

  await tap('Submit', /3 people/);

  for (const [index, name] of THREE.entries()) {
    expect(await screen.findByLabelText(`Signature of ${name}`)).toBeOnTheScreen();
    expect(screen.getByText(`Signed Jan 7, 2027, 3:3${index + 1} PM`).parent).toHaveTextContent(
      new RegExp(`^${name}Signed`),
    );
  }
});

it('shows a signer nobody else’s hours', async () => {
  await startWithHours(THREE);
  await tap('Expand José Peña');
  await type('Regular hours', '6,5');

  await tap(/Collect signatures/);
  await screen.findByText('Signature 1 of 3');

  expect(screen.getByText(/regular/)).toHaveTextContent('6.5 regular');
});

it('stores a signature the moment that it is made', async () => {
  await startWithHours(THREE);

  await tap(/Collect signatures/, 'Skip');
  await sign();
  await screen.findByText('Signature 3 of 3');

  expect(signerNames()).toEqual(['Irina Volkova']);
});

it('lets someone sign before the others have hours', async () => {
  await startCard(THREE);
  await tap('Expand Marcus Bell');
  await type('Regular hours', '4');

  await tap('Sign now');
  await sign();
  await screen.findByText('2 left');

  expect(signerNames()).toEqual(['Marcus Bell']);
});

it('takes no signature for blank hours', async () => {
  await startCard(['José Peña']);

  await tap('Sign now');

  expect(await screen.findByRole('alert', { name: 'Enter the hours' })).toBeVisible();
});

describe('once three have signed', () => {
  beforeEach(async () => {
    await startWithHours(THREE);
    await passThePhone(3);
  });

  it('changing one person’s hours removes only their signature', async () => {
    await tap('Expand Irina Volkova', 'Change hours', 'Change');
    await type('Regular hours', '4');
    await tap('Save draft');

    expect(signerNames()).toEqual(['José Peña', 'Marcus Bell']);
  });

  it('changing the date warns first', async () => {
    await tap(/^Date/);
    await type('Type the date', YESTERDAY);
    await tap('Done');

    expect(await screen.findByText(/This removes 3 signatures/)).toBeVisible();
  });

  it('cancelling the warning keeps hours and signatures as they were', async () => {
    const signedCrew = todaysCrew();

    await tap(/Set hours for everyone/);
    await type('Overtime hours', '2');
    await tap('Apply', 'Cancel', 'Save draft');

    expect(todaysCrew()).toEqual(signedCrew);
  });

  it('three quick taps on Submit make one card', async () => {
    const submit = screen.getByRole('button', { name: 'Submit' });

    await act(async () => {
      for (let taps = 0; taps < 3; taps++) await fireEvent.press(submit);
    });

    expect(await screen.findByRole('button', { name: /3 people · 24 hours/ })).toHaveTextContent(
      /Submitted.*pending/,
    );
  });
});

it('asks before submitting with signatures missing', async () => {
  await startWithHours(['José Peña', 'Marcus Bell']);

  await tap('Submit');

  expect(await screen.findByText(/José Peña, Marcus Bell didn’t sign/)).toBeVisible();
});

it('repeats a day for a crew of eight in five taps besides signing', async () => {
  const phone = phoneWithCrew();
  phone.publishCard({ crewSize: 8, regHours: '7.5' });
  await phone.openOffline();

  await tap(/^Timecards/, 'New', /Same as last time/);
  await passThePhone(8);
  await tap('Submit');

  const lines = [{ tradeName: 'Electrician', costCode: '26-0533', regHours: '7.5' }];
  expect(storedCards().find((card) => card.date === TODAY)).toMatchObject({
    status: 'submitted',
    crew: CREW.map((employeeName) => ({ employeeName, lines })),
  });
});

it('splits one person’s day over two lines, with an earlier cost code', async () => {
  const phone = phoneWithCrew();
  phone.publishCard();
  await startCard(['José Peña'], phone);

  await type('Regular hours', '5');
  await tap('26-0533', 'Add line');
  await fireEvent.changeText(screen.getAllByLabelText('Regular hours')[1], '2,5');
  await tap('Submit', 'Submit anyway');

  expect(todaysCrew()[0].lines).toMatchObject([
    { tradeName: 'Electrician', costCode: '26-0533', regHours: '5' },
    { tradeName: 'Electrician', costCode: '', regHours: '2.5' },
  ]);
});

it('needs a reason for an absence', async () => {
  await startCard(['José Peña']);

  await tap('Mark absent', 'Submit');

  expect(await screen.findByRole('alert', { name: /Give a reason/ })).toBeVisible();
});

it('asks no signature of an absentee', async () => {
  await startCard(['José Peña']);

  await tap('Mark absent', 'Sick', 'Submit');

  expect(storedCards()).toMatchObject([{ status: 'submitted', crew: [{ absence: 'Sick' }] }]);
});

it('blocks a card with nobody on it', async () => {
  await phoneWithCrew().openOffline();

  await tap(/^Timecards/, 'New', 'Submit');

  expect(await screen.findByText('Add at least one employee')).toBeVisible();
});

describe('with 17 hours on another project that day', () => {
  beforeEach(async () => {
    const phone = phoneWithCrew();
    const elsewhere = phone.server.addProject({ name: 'Pier 9' });
    phone.publishCard({ projectId: elsewhere.id, date: TODAY, regHours: '17' });
    await startCard(['José Peña'], phone);
    await type('Regular hours', '8');
    await tap('Submit');
  });

  it('says who is on the other card', () => {
    expect(screen.getByRole('alert', { name: /Also on another/ })).toHaveTextContent(/José Peña/);
  });

  it('blocks 8 more', async () => {
    expect(await screen.findByRole('alert', { name: /25 hours.*17 on other/ })).toBeVisible();
  });

  it('clears the error at 7', async () => {
    await screen.findByRole('alert', { name: /The most is 24/ });

    await type('Regular hours', '7');

    expect(screen.queryByRole('alert', { name: /The most is 24/ })).toBeNull();
  });
});

it('asks before removing someone who has hours', async () => {
  await startWithHours(THREE);

  await tap('Remove Irina Volkova', 'Remove', 'Save draft');

  expect(todaysCrew().map((worker) => worker.employeeName)).toEqual(['José Peña', 'Marcus Bell']);
});

it('saves half-typed hours after five seconds', async () => {
  await startCard(['José Peña']);
  await type('Regular hours', '7,');

  await passTime(5000);

  expect(todaysCrew()[0].lines).toMatchObject([{ regHours: '7,' }]);
});

it('leaves no draft when nothing was entered', async () => {
  await phoneWithCrew().openOffline();

  await tap(/^Timecards/, 'New', 'Back');

  expect(await screen.findByText('No timecards yet')).toBeVisible();
});

it('deletes a draft', async () => {
  await startWithHours(THREE);
  await tap('Save draft');

  await tap(/3 people/, 'Delete draft', 'Delete');

  expect(storedCards()).toEqual([]);
});

it('adds everyone on the list at once', async () => {
  await phoneWithCrew().openOffline();

  await tap(/^Timecards/, 'New', 'Add employees', 'Select all 8', 'Add 8 employees');

  expect(await screen.findByText('Crew: 8 people')).toBeVisible();
});
