import { templateSchema } from '@triplicate/domain/templates/template';
import type { Replica } from '@/lib/sync/replica';
import { upsert } from '@/lib/sync/upsert';
import { templates } from './tables';

export const templateReplica: Replica = {
  kind: 'template',
  table: templates,
  store(tx, records) {
    upsert(tx, templates, templateSchema.array().parse(records), [templates.id, templates.version]);
  },
};
