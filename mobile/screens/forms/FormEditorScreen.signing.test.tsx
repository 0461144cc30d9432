import { fireEvent, screen } from '@testing-library/react-native';
import { field } from '@triplicate/domain/templates/fields';
import { forms } from '@/lib/forms/tables';
import { moveAppTo, sign, storedRows, tap, tick, type } from '@/testing/app';
import { startFormOf, submittedAnswers } from '@/testing/forms';
import { newEmployee } from '../../../dev/fixtures/lists.ts';

const FIELDS = [
  field('number', 'hours', 'Hours', { required: true }),
  field('crewSignOn', 'crew', 'Crew'),
  field('signature', 'foreman', 'Foreman'),
];

async function startFilledForm() {
  const phone = await startFormOf(...FIELDS);
  await type('Hours', '7,5');
  return phone;
}

async function signAsForeman() {
  await tap('Sign: Foreman');
  await sign();
  await screen.findByLabelText('Signature of Dana Reyes');
}

async function addToCrew(...names) {
  await tap('Add employees to Crew');
  await tick(...names);
  await tap(/^Add \d employee/);
}

it('points to what is missing before anyone can sign', async () => {
  await startFormOf(...FIELDS);

  await tap('Sign: Foreman');

  expect(await screen.findByRole('alert', { name: 'Hours is required' })).toBeVisible();
  expect(screen.queryByLabelText('Signature pad')).toBeNull();
});

it('submits a signature with its signer and time', async () => {
  const { server } = await startFilledForm();

  await signAsForeman();

  expect(await submittedAnswers(server)).toMatchObject({
    hours: '7.5',
    foreman: { signerName: 'Dana Reyes', signedAt: expect.any(String) },
  });
});

it('stores a signature without waiting for the autosave', async () => {
  await startFilledForm();

  await signAsForeman();

  const { values } = storedRows(forms)[0];
  expect(values.foreman.signerName).toBe('Dana Reyes');
});

it('keeps the ink when a hand rests beside the sheet', async () => {
  await startFilledForm();
  await tap('Sign: Foreman', 'Signature pad');

  await fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
  await tap('Save signature');

  expect(await screen.findByLabelText('Signature of Dana Reyes')).toBeVisible();
});

describe('changing an answer after signing', () => {
  async function changeSignedForm() {
    const phone = await startFilledForm();
    await signAsForeman();
    await type('Hours', '9');
    await screen.findByText('Change a signed form?');
    return phone;
  }

  it('removes the signature once confirmed', async () => {
    const { server } = await changeSignedForm();

    await tap('Change');

    expect(await submittedAnswers(server)).toEqual({ hours: '9' });
  });

  it('can be undone, which keeps the signature', async () => {
    await changeSignedForm();

    await tap('Cancel');

    expect(screen.getByLabelText('Hours')).toHaveDisplayValue('7,5');
    expect(screen.getByLabelText('Signature of Dana Reyes')).toBeVisible();
  });
});

describe('a crew sign-on', () => {
  it('brings up each signer in turn', async () => {
    const { server } = await startFilledForm();
    await addToCrew(/José Peña/, /Alex Kim/);

    await tap('Sign as José Peña');
    await sign();
    await screen.findByText('1 of 2 signed');
    await sign();

    expect((await submittedAnswers(server)).crew).toMatchObject([
      { signature: { signerName: 'José Peña', signerRole: 'employee' } },
      { signature: { signerName: 'Alex Kim', signerRole: 'employee' } },
    ]);
  });

  it('goes on down the list, and not back to someone who was passed over', async () => {
    const { server } = await startFilledForm();
    server.publish('employee', newEmployee('Irina Volkova'));
    await moveAppTo('active');
    await addToCrew(/José Peña/, /Alex Kim/, /Irina Volkova/);

    await tap('Sign as Alex Kim');
    await sign();

    expect(await screen.findByRole('heading', { name: 'Irina Volkova' })).toBeVisible();
  });

  it('skips someone who is not there', async () => {
    await startFilledForm();
    await addToCrew(/José Peña/, /Alex Kim/);

    await tap('Sign as José Peña', 'Skip');

    expect(screen.getByRole('heading', { name: 'Alex Kim' })).toBeVisible();
  });

  it('keeps earlier signatures when a latecomer signs', async () => {
    const { server } = await startFilledForm();
    await signAsForeman();

    await addToCrew(/Alex Kim/);
    await tap('Sign as Alex Kim');
    await sign();

    expect(await submittedAnswers(server)).toMatchObject({
      foreman: { signerName: 'Dana Reyes' },
      crew: [{ signature: { signerName: 'Alex Kim' } }],
    });
  });

  it('blocks a submit while someone has yet to sign', async () => {
    await startFilledForm();
    await addToCrew(/Alex Kim/);

    await tap('Submit');

    expect(await screen.findByRole('alert', { name: /^Have Alex Kim sign/ })).toBeVisible();
  });
});
