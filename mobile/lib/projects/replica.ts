import { projectSchema } from '@triplicate/domain/projects/project';
import type { Replica } from '@/lib/sync/replica';
import { upsert } from '@/lib/sync/upsert';
import { projects } from './tables';

export const projectReplica: Replica = {
  kind: 'project',
  table: projects,
  store: (tx, records) => upsert(tx, projects, projectSchema.array().parse(records)),
};
