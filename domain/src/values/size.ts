import { MAX_VALUES } from '../limits.ts';

const MAX_DEPTH = 20;

function valuesInside(value: unknown): unknown[] {
  return typeof value === 'object' && value !== null ? Object.values(value) : [];
}

/** A schema describes every wrong value, so a megabyte of tiny ones would exhaust the memory. */
export function hasFewEnoughValues(json: unknown): boolean {
  let level = [json];
  let count = 0;

  for (let depth = 0; level.length > 0; depth++) {
    count += level.length;
    if (count > MAX_VALUES || depth > MAX_DEPTH) return false;

    level = level.flatMap(valuesInside);
  }
  return true;
}
