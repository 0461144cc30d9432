import { screen } from '@testing-library/react-native';
import { column, field } from '@triplicate/domain/templates/fields';
import { choose, passTime, tap, tick, type } from '@/testing/app';
import { startFormOf, submittedAnswers } from '@/testing/forms';

const required = true;

async function pickOnCalendar(mode, typed) {
  await tap(`Answer: Pick a ${mode}`);
  await type(`Type the ${mode}`, typed);
  await tap('Done');
}

const named = (name) => ({ id: expect.any(String), name });

it.each([
  ['shortText', () => type('Answer', 'North gate'), 'North gate'],
  ['text', () => type('Answer', 'One\nTwo'), 'One\nTwo'],
  ['number', () => type('Answer', '-4'), '-4'],
  ['currency', () => type('Answer', '1,250.50'), '1250.5'],
  ['date', () => pickOnCalendar('date', '2027-03-14'), '2027-03-14'],
  ['time', () => pickOnCalendar('time', '14:30'), '14:30'],
  ['checkbox', () => tick('Answer'), true],
  ['choice', () => choose('Gloves'), 'Gloves'],
  ['multipleChoice', () => tick('Gloves', 'Hard hat'), ['Hard hat', 'Gloves']],
  ['employee', () => tap('Answer: Pick an employee', /José Peña/), named('José Peña')],
  ['material', () => tap('Answer: Pick a material', /EMT conduit/), named('EMT conduit')],
])('submits the answer to a %s field', async (kind, answer, expected) => {
  const options = ['Hard hat', 'Gloves', 'Harness'];
  const { server } = await startFormOf(
    field('heading', 'heading', 'Checks'),
    field(kind, 'answer', 'Answer', { required, options }),
  );

  await answer();

  expect(await submittedAnswers(server)).toEqual({ answer: expected });
});

it.each([
  ['0', '0'],
  ['7,5', '7.5'],
])('takes %s in a required number as %s', async (typed, expected) => {
  const { server } = await startFormOf(field('number', 'hours', 'Hours', { required }));

  await type('Hours', typed);

  expect(await submittedAnswers(server)).toEqual({ hours: expected });
});

it('says beside an amount what is wrong with it', async () => {
  await startFormOf(field('currency', 'cost', 'Cost'));
  await type('Cost', '12.345');

  await tap('Submit');

  expect(await screen.findByRole('alert', { name: 'Use at most 2 decimals' })).toBeVisible();
});

it('offers the employee picked last at the top', async () => {
  await startFormOf(
    field('employee', 'leader', 'Led by'),
    field('employee', 'aider', 'First aider'),
  );
  await tap('Led by: Pick an employee', /^José Peña/);
  await passTime(1000);

  await tap('First aider: Pick an employee');

  const [first] = await screen.findAllByRole('button', { name: /^(José Peña|Alex Kim)/ });
  expect(first).toHaveTextContent('José Peña');
});

describe('repeating rows', () => {
  const steps = field('rows', 'steps', 'Steps', {
    columns: [
      column('shortText', 'step', 'Step'),
      column('shortText', 'hazard', 'Hazard', { required }),
    ],
  });

  async function addStep(step, hazard) {
    await tap('Add a row to Steps');
    await type('Step', step);
    await type('Hazard', hazard);
    await tap(`Collapse ${step}`);
  }

  it('are submitted in order', async () => {
    const { server } = await startFormOf(steps);

    await addStep('Set up the lift', 'Tipping');
    await addStep('Drill anchors', 'Dust');

    expect((await submittedAnswers(server)).steps.map(({ cells }) => cells)).toEqual([
      { step: 'Set up the lift', hazard: 'Tipping' },
      { step: 'Drill anchors', hazard: 'Dust' },
    ]);
  });

  it('unfold to show a missing cell when a submit is blocked', async () => {
    await startFormOf(steps);
    await addStep('Drill anchors', '');

    await tap('Submit');

    expect(await screen.findByRole('alert', { name: 'Hazard is required' })).toBeVisible();
  });

  it('lose a filled row only after a question', async () => {
    const { server } = await startFormOf(steps);
    await addStep('Set up the lift', 'Tipping');
    await addStep('Drill anchors', 'Dust');

    await tap('Remove Set up the lift', 'Remove', 'Remove Drill anchors', 'Cancel');

    expect((await submittedAnswers(server)).steps).toMatchObject([
      { cells: { step: 'Drill anchors' } },
    ]);
  });
});

describe('starting from the last form', () => {
  const fields = [field('shortText', 'task', 'Task'), field('shortText', 'muster', 'Muster point')];

  async function startSecondForm() {
    const { server } = await startFormOf(...fields);
    await type('Task', 'Pull feeders');
    await type('Muster point', 'North gate');
    await submittedAnswers(server);
    await tap('New', /Site check/);
  }

  it('copies its answers', async () => {
    await startSecondForm();

    await tap(/Start from my last one/);

    expect(screen.getByLabelText('Muster point')).toHaveDisplayValue('North gate');
  });

  it('keeps what was already typed', async () => {
    await startSecondForm();
    await type('Task', 'Set panels');

    await tap(/Start from my last one/);

    expect(screen.getByLabelText('Task')).toHaveDisplayValue('Set panels');
  });

  it('is not offered on the first form', async () => {
    await startFormOf(...fields);
    await screen.findByLabelText('Task');

    expect(screen.queryByText('Start from my last one')).toBeNull();
  });
});
