const listFormat = new Intl.ListFormat('en-US');

/** Such as "Maria, Omar, and Priya". */
export function listOfNames(names: string[]): string {
  return listFormat.format(names);
}
