import type { Company } from '@triplicate/domain/company/company';
import { officePathOf } from '@triplicate/domain/history/history';
import { projectTitle, type Project } from '@triplicate/domain/projects/project';
import type { Kind } from '@triplicate/domain/sync/kinds';
import type { Settings } from '../settings.ts';

/** The subject, sender and heading of news from a project. */
export function headed(heading: string, from: { company: Company; project: Project }) {
  return { subject: `${heading} · ${from.project.name}`, sender: from.company.name, heading };
}

export function projectFact(project: Project) {
  return { label: 'Project', value: projectTitle(project) };
}

export function officeUrlOf({ PUBLIC_URL }: Settings, kind: Kind, recordId: string): string {
  return PUBLIC_URL + officePathOf(kind, recordId);
}
