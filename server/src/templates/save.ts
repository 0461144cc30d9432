import { randomUUID } from 'node:crypto';
import type { Viewer } from '@triplicate/domain/auth/access';
import { withKeysTrueToKind } from '@triplicate/domain/templates/builder-keys';
import { isSameDesign, type TemplateSave } from '@triplicate/domain/templates/builder-rules';
import type { Template } from '@triplicate/domain/templates/template';
import { and, eq } from 'drizzle-orm';
import { writeToCompany, type Write } from '../company/write.ts';
import { refusal } from '../http/refusals.ts';
import type { Services } from '../services.ts';
import { templates } from './tables.ts';
import { findVersions, getVersions } from './versions.ts';

async function addVersion(write: Write, version: Omit<Template, 'companyId'>): Promise<Template> {
  const template = { ...version, companyId: write.companyId };

  await write.tx.insert(templates).values({ ...template, stamp: write.stamp });
  return template;
}

/** The id may be the library's or another company's. */
async function checkIdIsFree({ tx }: Write, id: string): Promise<void> {
  if ((await tx.$count(templates, eq(templates.id, id))) > 0) {
    throw refusal(403, 'You can change only your company’s own templates. Start from a copy.');
  }
}

/** Adds a version, unless the newest already says the same, as it does when a save is repeated. */
export function saveTemplate(services: Services, viewer: Viewer, save: TemplateSave) {
  const id = save.id ?? randomUUID();

  return writeToCompany(services, viewer.company.id, async (write) => {
    const versions = await findVersions(write.tx, write.companyId, id);
    const [newest] = versions;
    if (!newest) {
      await checkIdIsFree(write, id);
      return addVersion(write, { ...save.design, id, version: 1, archived: false });
    }

    const earlierFields = versions.flatMap((version) => version.fields);
    const design = {
      ...save.design,
      fields: withKeysTrueToKind(save.design.fields, earlierFields),
    };
    if (isSameDesign(design, newest)) return newest;

    if (save.baseVersion !== null && save.baseVersion !== newest.version) {
      throw refusal(
        409,
        `Version ${newest.version} was saved while you were editing. Save again to make yours the newest.`,
      );
    }
    return addVersion(write, { ...newest, ...design, version: newest.version + 1 });
  });
}

/** The newest version says whether the template is offered for new forms. */
export function setArchived(services: Services, viewer: Viewer, id: string, archived: boolean) {
  return writeToCompany(services, viewer.company.id, async ({ tx, companyId, stamp }) => {
    const { newest } = await getVersions(tx, companyId, id);

    await tx
      .update(templates)
      .set({ archived, stamp })
      .where(and(eq(templates.id, id), eq(templates.version, newest.version)));
    return { ...newest, archived };
  });
}
