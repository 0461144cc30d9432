import type { Viewer } from '@triplicate/domain/auth/access';
import type { CompanySettings } from '@triplicate/domain/company/settings';
import { eq, sql } from 'drizzle-orm';
import type { Database } from '../database/connect.ts';
import { refusal } from '../http/refusals.ts';
import { checkUploadedBy } from '../media/links.ts';
import type { Services } from '../services.ts';
import { getCompany } from './queries.ts';
import { companies } from './tables.ts';
import { writeToCompany } from './write.ts';

/** Logs and exports count days in SQL, and PostgreSQL's list of zones can be shorter than a browser's. */
async function checkKnownToDatabase(db: Database, timeZone: string): Promise<void> {
  if ((await db.$count(sql`pg_timezone_names`, sql`lower(name) = lower(${timeZone})`)) > 0) return;

  throw refusal(
    422,
    `The server’s database doesn’t know ${timeZone}. Pick another place with the same time, or have its time zone data updated.`,
  );
}

export async function saveSettings(services: Services, viewer: Viewer, settings: CompanySettings) {
  const { modules, ...details } = settings;

  if (details.timeZone !== viewer.company.timeZone) {
    await checkKnownToDatabase(services.db, details.timeZone);
  }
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
