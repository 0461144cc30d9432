import { readFileSync } from 'node:fs';

const CALLERS = ['out', 'none', 'gone', 'other', 'off', 'noPM', 'noPO', 'field', 'office', 'admin'];

const table = readFileSync(new URL('../src/auth/access-table.txt', import.meta.url), 'utf8');

export const accessRows = table.match(/^(GET|POST|PUT) .*/gm).map((line) => {
  const [method, address, ...statuses] = line.split(/ +/);
  const expected = Object.fromEntries(CALLERS.map((name, index) => [name, +statuses[index]]));

  return { route: `${method} ${address}`, method, address, expected };
});

/** The address with a record of the project in place of each {name}. */
export async function withRecords(address, make) {
  let filled = address;
  for (const [placeholder, name] of address.matchAll(/\{(\w+)\}/g)) {
    filled = filled.replace(placeholder, await make[name]());
  }
  return filled;
}
