import { expect, it } from 'vitest';
import { field } from '../templates/fields.ts';
import { mediaKeysOf, summaryOf } from './answers.ts';

it('never cuts a summary through an emoji', () => {
  const work = `${'x'.repeat(119)}👷`;

  expect(summaryOf([field('text', 'work', 'Work')], { work })).toBe('x'.repeat(119));
});

it('finds the pictures of photos, signatures and a crew sign-on', () => {
  const answers = {
    leader: { id: 'employee', name: 'Alex Kim' },
    photos: [{ id: 'photo', takenAt: '' }],
    foreman: { id: 'foreman', signedAt: '' },
    crew: [
      { employee: { id: 'employee', name: 'Alex Kim' }, signature: { id: 'crew', signedAt: '' } },
    ],
  };

  expect(mediaKeysOf(answers)).toEqual(['photo', 'foreman', 'crew']);
});
