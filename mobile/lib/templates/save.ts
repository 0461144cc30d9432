import type { TemplateSave } from '@triplicate/domain/templates/builder-rules';
import { templateSchema, type Template } from '@triplicate/domain/templates/template';
import type { Account } from '@/lib/auth/account';
import { templateReplica } from './replica';

/** Only the server can number a version, so these need a connection and skip the outbox. */
async function postAndKeep({ api, db, changed }: Account, path: string, body: unknown) {
  const template = await api.post(path, body, templateSchema);

  templateReplica.store(db, [template]);
  changed.emit(['template']);
  return template;
}

export function saveTemplate(account: Account, save: TemplateSave): Promise<Template> {
  return postAndKeep(account, '/api/templates', save);
}

export function archiveTemplate(account: Account, id: string): Promise<Template> {
  return postAndKeep(account, `/api/templates/${id}/archived`, { archived: true });
}
