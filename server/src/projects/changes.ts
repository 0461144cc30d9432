import { randomUUID } from 'node:crypto';
import { isAdmin, type Viewer } from '@triplicate/domain/auth/access';
import type { NewProject, ProjectDetails } from '@triplicate/domain/projects/details';
import type { Project } from '@triplicate/domain/projects/project';
import { and, eq, ne, sql } from 'drizzle-orm';
import { checkOnProject } from '../auth/guards.ts';
import { writeToCompany, type Write } from '../company/write.ts';
import { addHistory } from '../history/record.ts';
import { refusal } from '../http/refusals.ts';
import type { Services } from '../services.ts';
import { setTeamOf } from './members.ts';
import { getProject } from './queries.ts';
import { projects } from './tables.ts';

/** Payroll and purchase orders tell projects apart by their numbers. */
async function checkNumberIsFree({ tx, companyId }: Write, id: string, number: string) {
  const sameNumber = sql`lower(${projects.number}) = lower(${number})`;
  const others = await tx.$count(
    projects,
    and(eq(projects.companyId, companyId), ne(projects.id, id), sameNumber),
  );
  if (others > 0) throw refusal(409, `Another project already has the number ${number}.`);
}

function noteStep(write: Write, viewer: Viewer, project: Project, action: string) {
  return addHistory(write, [
    {
      kind: 'project',
      projectId: project.id,
      recordId: project.id,
      actorName: viewer.user.name,
      action,
      title: project.name,
    },
  ]);
}

export function createProject(services: Services, viewer: Viewer, newProject: NewProject) {
  const { teamIds, ...details } = newProject;
  const id = randomUUID();

  return writeToCompany(services, viewer.company.id, async (write) => {
    const { tx, companyId, stamp } = write;

    await checkNumberIsFree(write, id, details.number);
    await tx.insert(projects).values({ ...details, id, companyId, stamp });
    // Anyone but an admin has to be on the team to open what they just made.
    await setTeamOf(write, id, isAdmin(viewer) ? teamIds : [...teamIds, viewer.user.id]);

    const project = await getProject(tx, id);
    await noteStep(write, viewer, project, 'created');
    return project;
  });
}

/** Changes one of the viewer's projects, and gives it as it then is. */
function changeProject(
  services: Services,
  viewer: Viewer,
  id: string,
  change: (write: Write) => Promise<void>,
): Promise<Project> {
  checkOnProject(viewer, id);

  return writeToCompany(services, viewer.company.id, async (write) => {
    await change(write);
    return getProject(write.tx, id);
  });
}

export function setDetails(
  services: Services,
  viewer: Viewer,
  id: string,
  details: ProjectDetails,
) {
  return changeProject(services, viewer, id, async (write) => {
    await checkNumberIsFree(write, id, details.number);
    await write.tx
      .update(projects)
      .set({ ...details, stamp: write.stamp })
      .where(eq(projects.id, id));
  });
}

export function setTeam(services: Services, viewer: Viewer, id: string, teamIds: string[]) {
  return changeProject(services, viewer, id, (write) => setTeamOf(write, id, teamIds));
}

export function setStatus(
  services: Services,
  viewer: Viewer,
  id: string,
  status: Project['status'],
) {
  return changeProject(services, viewer, id, async (write) => {
    const project = await getProject(write.tx, id);
    if (project.status === status) return;

    await write.tx.update(projects).set({ status, stamp: write.stamp }).where(eq(projects.id, id));
    await noteStep(write, viewer, project, status === 'closed' ? 'closed' : 'reopened');
  });
}
