import assert from 'node:assert/strict';
import { createLog } from '@triplicate/server/log';
import * as fc from 'fast-check';
import { startScratchServer } from '../dev/local-server.ts';
import { checkAgreement } from './checks/agreement.ts';
import { checkForms } from './checks/forms.ts';
import { holdingsOf } from './checks/holdings.ts';
import { checkNothingInvented } from './checks/nothing-invented.ts';
import { checkNothingLost, type Ending } from './checks/nothing-lost.ts';
import { checkTotals } from './checks/totals.ts';
import { OPENING, play, syncEveryAccount } from './play.ts';
import { schedule, type Step } from './schedule.ts';
import { createWorld, type World } from './world.ts';

async function checkOnceCalm(world: World): Promise<Ending[]> {
  const { network, company, admin } = world;

  // The first round sends all that is left, and the second brings it to everyone.
  await network.deliverLate();
  await syncEveryAccount(world, () => null);
  const everyPhone = await syncEveryAccount(world, holdingsOf);

  const [refusedReplay] = network.refusedReplays;
  assert(!refusedReplay, `A replay of an accepted change got ${refusedReplay}`);
  await checkAgreement(world, everyPhone);

  await company.change({ pm: true, procurement: true });
  const office = await admin.pull();
  await checkForms(world, office);
  await checkTotals(world, office);
  await checkNothingInvented(world, office);
  return checkNothingLost(world, everyPhone, office.rows);
}

/** Starts the real server on a database of its own. Each schedule makes a new company on it. */
export async function startSimulation() {
  const failures: string[] = [];
  const log = createLog({ write: (line) => failures.push(line) });
  log.level = 'error';
  const server = await startScratchServer({ log });

  async function runSteps(steps: Step[]): Promise<Ending[]> {
    failures.length = 0;
    const world = await createWorld(server);
    await play(world, [...OPENING, ...steps]);

    const endings = await checkOnceCalm(world);
    assert(failures.length === 0, `The server failed: ${failures}`);
    return endings;
  }

  /** Plays a seed's schedule. To shrink a failure is to play parts of it, which takes a minute or so. */
  async function runSeed(seed: number, { shrink = false } = {}): Promise<Ending[]> {
    let endings: Ending[] = [];

    const keepsItsPromises = fc.asyncProperty(schedule, async (steps) => {
      endings = await runSteps(steps);
    });
    await fc.assert(keepsItsPromises, { seed, numRuns: 1, endOnFailure: !shrink });

    return endings;
  }

  return { runSteps, runSeed, close: server.close };
}
