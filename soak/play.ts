import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { releaseAll } from '@/lib/sync/outbox';
import { diceOf } from './dice.ts';
import type { Phone } from './phone.ts';
import { actions, type Step } from './schedule.ts';
import type { World } from './world.ts';

/** An editor's first choice is between submitting and saving. */
const SAVING = 1;

/** A step with no faults that takes the first of every choice. */
export function calmStep(action: Step['action'], details: Partial<Step> = {}): Step {
  return { action, phone: 'foreman', choices: 0, sync: null, overlaps: false, ...details };
}

/** Gives every schedule something to receive, approve and fight over from its first step. */
export const OPENING = [
  calmStep('issueOrder', { sync: [] }),
  calmStep('newForm'),
  calmStep('newForm', { choices: SAVING }),
  calmStep('newTimecard', { choices: SAVING }),
  calmStep('newTicket', { choices: SAVING, sync: [] }),
  calmStep('everyoneSyncs'),
];

export async function play(world: World, [step, ...later]: Step[]): Promise<void> {
  if (!step) return;
  const phone = world.phones[step.phone];

  // An app that is starting again is back by the next turn of the event loop.
  await setImmediate();
  await phone.survive(() => actions[step.action]({ world, phone, dice: diceOf(step.choices) }));

  const syncing = step.sync && phone.sync(step.sync);
  if (!step.overlaps) await syncing;
  await Promise.all([syncing, play(world, later)]);
}

/** On all phones at once, everyone who has used the phone signs in and syncs with no faults. */
export async function syncEveryAccount<Seen>(world: World, look: (phone: Phone) => Seen) {
  async function visit(phone: Phone): Promise<Seen[]> {
    const seen = [];
    phone.setOnline(true);

    for (const user of new Set([phone.user(), ...phone.users])) {
      if (user !== phone.user()) await phone.signInAs(user);
      releaseAll(phone.account().db);

      const first = await phone.sync();
      const outcome = first === 'signedOut' ? await phone.sync() : first;
      assert.equal(outcome, 'done', `${user.name} can’t sync although the faults have stopped`);
      seen.push(look(phone));
    }

    assert.deepEqual(phone.reportedErrors, []);
    return seen;
  }

  return (await Promise.all(Object.values(world.phones).map(visit))).flat();
}
