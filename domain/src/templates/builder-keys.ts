import type { Part } from './builder.ts';
import type { Field } from './template.ts';

function keyFor(part: Part, known: Part[], siblings: Part[]): string {
  const isTaken = (key: string) =>
    known.some((other) => other.key === key && other.kind !== part.kind) ||
    siblings.some((other) => other.key === key && other !== part);

  let { key } = part;
  while (isTaken(key)) key = `${key}_${part.kind}`;
  return key;
}

/**
 * Exports and "start from my last one" match answers across versions by key. So a key outlives a
 * new label, but not a new kind: the old answers would not fit.
 */
export function withKeysTrueToKind(fields: Field[], earlierFields: Field[]): Field[] {
  return fields.map((field) => {
    const key = keyFor(field, earlierFields, fields);
    const earlierColumns = earlierFields
      .filter((earlier) => earlier.key === key)
      .flatMap((earlier) => earlier.columns);

    const columns = field.columns.map((column) => ({
      ...column,
      key: keyFor(column, earlierColumns, field.columns),
    }));
    return { ...field, key, columns };
  });
}
