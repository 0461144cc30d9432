import { expect, it } from 'vitest';
import { summaryOf } from './answers.ts';
import { completeAnswersSchema } from './complete-answers.ts';

function check(field, answer) {
  const fields = [{ key: 'answer', label: 'Crew', required: false, options: [], ...field }];
  return completeAnswersSchema(fields).safeParse({ answer });
}

it('refuses a required answer of only spaces', () => {
  expect(check({ kind: 'text', required: true }, '  ').error.issues).toMatchObject([
    { path: ['answer'], message: 'Crew is required' },
  ]);
});

it('takes 0 as the answer to a required number', () => {
  expect(check({ kind: 'number', required: true }, '0').data).toEqual({ answer: '0' });
});

it('refuses a choice that the template does not offer', () => {
  expect(check({ kind: 'choice', options: ['Rain'] }, 'Hail').success).toBe(false);
});

it('refuses a day that does not exist', () => {
  expect(check({ kind: 'date' }, '2027-02-30').success).toBe(false);
});

it('never cuts a summary through an emoji', () => {
  const work = `${'x'.repeat(119)}👷`;

  expect(summaryOf([{ key: 'work', kind: 'text' }], { work })).toBe('x'.repeat(119));
});
