import * as fieldModule from '@/components/fields/Field';

// Every input draws its label through Field, so Field's renders are theirs.
const Field = jest.spyOn(fieldModule, 'Field');

/** The labels of the fields that render while `action` runs, each once. */
export async function fieldsRenderedBy(action) {
  Field.mockClear();
  await action();

  return [...new Set(Field.mock.calls.map(([{ label }]) => label))];
}

/** Hands a figure to the bench that runs this file through bench/renders.ts. */
export function report(figure) {
  process.stdout.write(`\nfigure ${JSON.stringify(figure)}\n`);
}
