import type { Viewer } from '@triplicate/domain/auth/access';
import type { CompanySettings } from '@triplicate/domain/company/settings';
import { eq } from 'drizzle-orm';
import { checkUploadedBy } from '../media/links.ts';
import type { Services } from '../services.ts';
import { getCompany } from './queries.ts';
import { companies } from './tables.ts';
import { writeToCompany } from './write.ts';

export async function saveSettings(services: Services, viewer: Viewer, settings: CompanySettings) {
  const { modules, ...details } = settings;

  if (details.logoKey !== null && details.logoKey !== viewer.company.logoKey) {
    await checkUploadedBy(services.db, viewer, [details.logoKey]);
  }

  return writeToCompany(services, viewer.company.id, async ({ tx, companyId }) => {
    await tx
      .update(companies)
      .set({ ...details, ...modules })
      .where(eq(companies.id, companyId));

    return getCompany(tx, companyId);
  });
}
