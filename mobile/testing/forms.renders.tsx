import { screen } from '@testing-library/react-native';
import { field } from '@triplicate/domain/templates/fields';
import { columnKinds } from '@triplicate/domain/templates/template';
import { tap, type } from './app';
import { startFormOf } from './forms';
import { fieldsRenderedBy, report } from './renders';

const FIELDS = Array.from({ length: 200 }, (_, index) =>
  field(columnKinds[index % columnKinds.length], `answer${index}`, `Question ${index}`, {
    required: true,
    options: ['Pass', 'Fail'],
  }),
);

async function reportKeystroke(name) {
  const rendered = await fieldsRenderedBy(() => type('Question 0', 'a'));

  expect(rendered).toContain('Question 0');
  report({ name, value: rendered.length, unit: 'fields', atMost: 1 });
}

it('counts the fields that a keystroke renders', async () => {
  await startFormOf(...FIELDS);

  await reportKeystroke('A keystroke in a 200-field form re-renders');
});

it('counts them while every field shows an error', async () => {
  await startFormOf(...FIELDS);
  await tap('Submit');
  await screen.findByText('Question 0 is required');

  await reportKeystroke('The same after a blocked submit');
});
