/** An entry of any list, or a row of a file. */
export interface Named {
  name: string;
  code?: string;
  number?: string;
}

/** A material's item code or an employee's number, as it is compared. Trades have neither. */
export function codeOf({ code, number }: Named): string {
  return (code ?? number ?? '').toLowerCase();
}

export function nameOf({ name }: Named): string {
  return name.toLowerCase();
}

/** No two entries of one list share a key. */
export function keyOf(entry: Named): string {
  return codeOf(entry) ? `code ${codeOf(entry)}` : `name ${nameOf(entry)}`;
}

/** The key in words, such as "the item code 00412". */
export function describeKey({ name, code, number }: Named): string {
  if (code) return `the item code ${code}`;
  return number ? `the employee number ${number}` : `the name “${name}”`;
}

/** Excel drops the zeros of 00412 when it opens a CSV. */
function codesAgree(one: Named, other: Named): boolean {
  const withoutZeros = (entry: Named) => codeOf(entry).replace(/^0+/, '');
  return !codeOf(one) || !codeOf(other) || withoutZeros(one) === withoutZeros(other);
}

/**
 * Gives a function that finds the entries that one of `rows` may mean: the one with its key, or
 * else those with its name and no other code. An entry that one row has matched matches no other.
 */
export function matcherOf<Entry extends Named>(entries: Entry[], rows: Named[]) {
  const rowKeys = new Set(rows.map(keyOf));
  const byKey = new Map<string, Entry>();
  const byName = new Map<string, Set<Entry>>();

  for (const entry of entries) {
    if (rowKeys.has(keyOf(entry))) byKey.set(keyOf(entry), entry);
    else byName.set(nameOf(entry), (byName.get(nameOf(entry)) ?? new Set<Entry>()).add(entry));
  }

  return (row: Named): Entry[] => {
    const exact = byKey.get(keyOf(row));
    if (exact) return [exact];

    const namesakes = byName.get(nameOf(row));
    const matches = [...(namesakes ?? [])].filter((entry) => codesAgree(entry, row));
    const [only, another] = matches;
    if (only && !another) namesakes?.delete(only);
    return matches;
  };
}
