import { describe, expect, it } from 'vitest';
import { withKeysTrueToKind } from './builder-keys.ts';
import { designSchema } from './builder-rules.ts';
import { designOf, newField, placed } from './builder.ts';
import { column, field } from './fields.ts';
import { library } from './library.ts';

const parse = (...fields) => designSchema.safeParse({ name: 'Permit', category: 'other', fields });

describe('a design', () => {
  it.each(library)('can start from $name unchanged', (template) => {
    expect(designSchema.parse(designOf(template))).toEqual(designOf(template));
  });

  it('accepts the key of a new field', () => {
    expect(parse({ ...newField('text'), label: 'Notes' }).success).toBe(true);
  });

  it.each([
    ['an empty label', [field('text', 'a', '  ')], 'Enter a label'],
    ['blank options', [field('choice', 'a', 'A', { options: [' '] })], 'Add at least one option'],
    ['rows with no columns', [field('rows', 'a', 'A')], 'Add at least one column'],
    [
      'a column with no options',
      [field('rows', 'a', 'A', { columns: [column('multipleChoice', 'b', 'B')] })],
      'Add at least one option',
    ],
    ['only headings', [field('heading', 'a', 'A')], 'Add at least one field'],
    [
      'one key twice',
      [field('text', 'a', 'A'), field('text', 'a', 'B')],
      'Two fields have the same key.',
    ],
    ['a key that is a path', [field('text', 'a.b', 'A')], 'Invalid key'],
    ['a key that every object has', [field('text', 'constructor', 'A')], 'Invalid key'],
  ])('is refused with %s', (_what, fields, message) => {
    expect(parse(...fields).error.issues).toMatchObject([{ message }]);
  });

  it('drops blank and repeated lines from pasted options', () => {
    const pasted = field('choice', 'a', 'A', { options: ['Pass\r', '', ' Fail ', 'Pass'] });

    expect(parse(pasted).data.fields[0].options).toEqual(['Pass', 'Fail']);
  });

  it('drops what a field kept from an earlier kind', () => {
    const leftovers = { required: true, options: ['Pass'], columns: [column('text', 'c', '')] };

    const { data } = parse(field('heading', 'a', 'A', leftovers), field('text', 'b', 'B'));

    expect(data.fields[0]).toEqual(field('heading', 'a', 'A'));
  });
});

describe('a key', () => {
  const depth = field('text', 'depth', 'Depth');

  it('survives renaming', () => {
    const [renamed] = withKeysTrueToKind([{ ...depth, label: 'Trench depth' }], [depth]);

    expect(renamed.key).toBe('depth');
  });

  it('changes with its field’s kind', () => {
    const [changed] = withKeysTrueToKind([{ ...depth, kind: 'number' }], [depth]);

    expect(changed.key).toBe('depth_number');
  });

  it('changes with its column’s kind', () => {
    const rowsOf = (kind) => field('rows', 'digs', 'Digs', { columns: [column(kind, 'at', 'At')] });

    const [changed] = withKeysTrueToKind([rowsOf('time')], [rowsOf('date')]);

    expect(changed).toMatchObject({ key: 'digs', columns: [{ key: 'at_time' }] });
  });

  it('never changes into a neighbour’s', () => {
    const fields = [{ ...depth, kind: 'number' }, field('number', 'depth_number', 'Other')];

    const [changed, neighbour] = withKeysTrueToKind(fields, [depth]);

    expect(changed.key).not.toBe(neighbour.key);
  });
});

it('moves a field down past its neighbour', () => {
  const [first, second, third] = ['text', 'date', 'photo'].map(newField);

  expect(placed([first, second, third], first, 1)).toEqual([second, first, third]);
});
