import { afterAll, expect, it } from 'vitest';
import { calmStep } from './play.ts';
import { startSimulation } from './simulate.ts';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];

const simulation = await startSimulation();
afterAll(simulation.close);

it.each(SEEDS)('accounts for all work after the faults of schedule %i', async (seed) => {
  expect(await simulation.runSeed(seed)).not.toEqual([]);
});

it('accounts for forms that two people approve in the same instant', async () => {
  const race = [calmStep('newForm', { sync: [] }), calmStep('approveOnWeb')];

  const endings = await simulation.runSteps(Array(6).fill(race).flat());

  expect(endings).toContainEqual({ kind: 'form', place: 'submitted' });
});
