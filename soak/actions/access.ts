import { roles } from '@triplicate/domain/company/person';
import { companySettings } from '../../dev/fixtures/setup.ts';
import type { Turn } from '../world.ts';

function setActive({ world, phone }: Turn, active: boolean) {
  world.moved.add(phone.user());
  return world.admin.put(`/api/people/${phone.user().id}/active`, { active });
}

function setModules({ world }: Turn, pm: boolean, procurement: boolean) {
  return world.admin.put('/api/company', companySettings({ modules: { pm, procurement } }));
}

export async function changeRoleAndProjects({ world, phone, dice }: Turn) {
  const { id, name } = phone.user();
  const projectIds = world.projectIds.filter(() => !dice.oneIn(3));

  world.moved.add(phone.user());
  await world.admin.put(`/api/people/${id}`, { name, role: dice.pick(roles), projectIds });
}

export async function switchUser(turn: Turn) {
  await setActive(turn, turn.dice.oneIn(2));
}

export async function switchModules(turn: Turn) {
  await setModules(turn, !turn.dice.oneIn(3), !turn.dice.oneIn(3));
}

export async function switchProject({ world, dice }: Turn) {
  const status = dice.pick(['active', 'closed']);
  await world.admin.put(`/api/projects/${dice.pick(world.projectIds)}/status`, { status });
}

/** Access is gone for one request, so a push can meet its loss without any pull telling of it. */
export async function briefLockout(turn: Turn) {
  const allow = turn.dice.pick([
    (allowed: boolean) => setActive(turn, allowed),
    (allowed: boolean) => setModules(turn, allowed, allowed),
  ]);

  await allow(false);
  await turn.phone.sync([null, 'lostRequest']);
  await allow(true);
}
