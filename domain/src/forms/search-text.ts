import { searchable } from '../values/search.ts';
import {
  choicesOf,
  crewOf,
  NO_ANSWER,
  photosOf,
  pickedOf,
  rowsOf,
  signatureOf,
  type Answer,
} from './answers.ts';
import { formTitle, type Form } from './form.ts';

function textsIn(answer: Answer): string[] {
  if (typeof answer === 'boolean' || answer === NO_ANSWER) return [];
  if (typeof answer === 'string') return [answer];

  const texts = [
    pickedOf(answer)?.name,
    signatureOf(answer)?.signerName,
    ...choicesOf(answer),
    ...photosOf(answer).map(({ caption }) => caption),
    ...crewOf(answer).map(({ employee }) => employee.name),
    ...rowsOf(answer).flatMap(({ cells }) => Object.values(cells).flatMap(textsIn)),
  ];
  return texts.flatMap((text) => text || []);
}

/** What a search looks through: a form's title, its author and every word of its answers. */
export function searchTextOf(
  form: Pick<Form, 'name' | 'number' | 'authorName' | 'values'>,
): string {
  const answers = Object.values(form.values).flatMap(textsIn).join(' ');
  return searchable(formTitle(form), form.authorName, answers);
}
