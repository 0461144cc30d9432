import { projectRowsIn, type Feed } from '../sync/feed.ts';
import { projectColumns } from './queries.ts';
import { projects } from './tables.ts';

export const projectFeed: Feed = {
  kind: 'project',
  read(db, window) {
    const { id, stamp, companyId } = projects;

    return db
      .select({ id, stamp, record: projectColumns })
      .from(projects)
      .where(projectRowsIn(window, { id, stamp, companyId, projectId: id }))
      .orderBy(stamp, id)
      .limit(window.limit);
  },
};
