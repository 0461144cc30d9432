import { expect, it } from 'vitest';
import { covers, snapshotOf } from './signature.ts';

const signature = { snapshot: snapshotOf({ hours: '8', work: 'Pulled wire' }) };

it('covers the same content with its keys in another order', () => {
  expect(covers(signature, { work: 'Pulled wire', hours: '8' })).toBe(true);
});

it('does not cover changed content', () => {
  expect(covers(signature, { hours: '9', work: 'Pulled wire' })).toBe(false);
});
