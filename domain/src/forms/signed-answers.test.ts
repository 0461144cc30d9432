import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { newRows } from '../../../dev/fixtures/forms.ts';
import { snapshotOf } from '../signatures/signature.ts';
import { column, field } from '../templates/fields.ts';
import { completeAnswersSchema } from './complete-answers.ts';
import { signedAnswersOf, staleSignatures, withoutStaleSignatures } from './signed-answers.ts';

const FIELDS = [
  field('text', 'notes', 'Notes'),
  field('number', 'hours', 'Hours'),
  field('multipleChoice', 'permits', 'Permits', { options: ['Hot work', 'Excavation'] }),
  field('rows', 'steps', 'Steps', {
    columns: [column('shortText', 'step', 'Step'), column('currency', 'cost', 'Cost')],
  }),
  field('photo', 'photos', 'Photos'),
  field('crewSignOn', 'crew', 'Crew'),
  field('signature', 'foreman', 'Foreman'),
];

const NOW = '2027-01-07T15:00:00.000Z';
const ALEX = { id: crypto.randomUUID(), name: 'Alex Kim' };
const PHOTO = { id: crypto.randomUUID(), takenAt: NOW };

function signatureOn(answers, signerName = 'Dana Reyes') {
  const snapshot = snapshotOf(signedAnswersOf(FIELDS, answers));
  return { id: crypto.randomUUID(), signerName, signerRole: 'user', signedAt: NOW, snapshot };
}

const signed = (answers) => ({ ...answers, foreman: signatureOn(answers) });

it('keeps a signature valid through the tidying of the phone and then the server', () => {
  const text = fc.string({ unit: fc.constantFrom('a', ' ', '\n', '\0', '\ud83d', '\udc77', '👷') });
  const number = fc.constantFrom('', ' ', '0', '7,5', '07.50', '1,250.00', '.5');
  const typedAnswers = fc.record({
    notes: text,
    hours: number,
    permits: fc.shuffledSubarray(['Hot work', 'Excavation']),
    steps: fc.array(fc.record({ step: text, cost: number })).map((rows) => newRows(...rows)),
    photos: fc.array(text.map((caption) => ({ ...PHOTO, caption }))),
  });
  const complete = completeAnswersSchema(FIELDS);

  fc.assert(
    fc.property(typedAnswers, (typed) => {
      const sent = complete.parse(signed(typed));

      expect(complete.parse(sent)).toEqual(sent);
    }),
  );
});

it.each([
  ['a changed answer', { hours: '9' }],
  ['a cleared answer', { hours: '' }],
  ['an added row', { steps: newRows({ step: 'Pull' }) }],
  ['an added photo', { photos: [PHOTO] }],
])('refuses a signature that was made before %s', (_what, change) => {
  const result = completeAnswersSchema(FIELDS).safeParse({ ...signed({ hours: '8' }), ...change });

  expect(result.error.issues).toMatchObject([
    { path: ['foreman'], message: expect.stringContaining('changed after Dana Reyes signed') },
  ]);
});

it('lets a latecomer sign on without invalidating anyone', () => {
  const answers = signed({ hours: '8' });

  const crew = [{ employee: ALEX, signature: signatureOn(answers, ALEX.name) }];

  expect(staleSignatures(FIELDS, { ...answers, crew })).toEqual([]);
});

it('keeps the crew on the sign-on when a change removes their signatures', () => {
  const crew = [{ employee: ALEX, signature: signatureOn({ hours: '8' }, ALEX.name) }];

  expect(withoutStaleSignatures(FIELDS, { hours: '9', crew }).crew).toEqual([
    { employee: ALEX, signature: null },
  ]);
});
