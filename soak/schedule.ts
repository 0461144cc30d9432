import * as fc from 'fast-check';
import * as access from './actions/access.ts';
import * as device from './actions/device.ts';
import * as drafts from './actions/drafts.ts';
import * as field from './actions/field.ts';
import * as office from './actions/office.ts';
import { faults, type Fates } from './phone.ts';
import type { Action, World } from './world.ts';

const MAX_SHRINKS = 60;

export const actions = {
  ...drafts,
  ...field,
  ...device,
  ...office,
  ...access,
} satisfies Record<string, Action>;

export interface Step {
  action: keyof typeof actions;
  phone: keyof World['phones'];
  /** Decides all that the action leaves open: which record, how many photos, save or submit. */
  choices: number;
  /** If not null, the phone then syncs, and its requests meet these fates. */
  sync: Fates | null;
  /** The next step starts while that sync is under way. */
  overlaps: boolean;
}

function weighted<Name extends string>(weights: Record<Name, number>): fc.Arbitrary<Name> {
  const names: Name[] = [];
  for (const name in weights) names.push(...Array(weights[name]).fill(name));
  return fc.constantFrom(...names);
}

const action = weighted<Step['action']>({
  edit: 20,
  newForm: 6,
  newTimecard: 3,
  newTicket: 3,
  deleteDraft: 3,
  requestMaterial: 5,
  receiveDelivery: 5,
  decideApproval: 12,
  haveClientSign: 3,

  killApp: 2,
  killedWhileEditing: 1,
  jumpClock: 3,
  switchSignal: 1,
  ageToken: 2,
  handOver: 1,
  freePhotos: 1,
  retryAll: 2,
  discardRefused: 4,
  lateRequestsArrive: 2,
  everyoneSyncs: 1,

  approveOnWeb: 2,
  voidForm: 1,
  decideTimecard: 4,
  voidTicket: 1,
  priceTicket: 1,
  voidChangeOrder: 1,
  issueOrder: 1,
  orderRequest: 2,
  cancelRequest: 1,
  voidOrder: 1,
  voidReceipt: 1,
  changeRate: 1,

  changeRoleAndProjects: 3,
  switchUser: 1,
  switchModules: 2,
  switchProject: 1,
  briefLockout: 2,
});

// Conflicts need one user on two devices, so the foreman's two get the most turns.
const phone = weighted<Step['phone']>({
  foreman: 3,
  foremansTablet: 3,
  superintendent: 2,
  manager: 2,
  crewLead: 1,
});

const fate = fc.option(fc.constantFrom(...faults), { freq: 2 });

const step: fc.Arbitrary<Step> = fc.record(
  {
    action,
    phone,
    choices: fc.noShrink(fc.nat()),
    sync: fc.option(fc.array(fate, { maxLength: 4 }), { freq: 2 }),
    overlaps: fc.boolean(),
  },
  { noNullPrototype: true },
);

const upTo = (maxLength: number) => fc.array(step, { maxLength, size: 'max' });

/** Most are short, so that many can run. A few go on for long enough to pile one mishap on another. */
const shortOrLong = fc.oneof(
  { arbitrary: upTo(30), weight: 15 },
  { arbitrary: upTo(150), weight: 1 },
);

export const schedule = fc.limitShrink(fc.noBias(shortOrLong), MAX_SHRINKS);
