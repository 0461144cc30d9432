import { parseArgs } from 'node:util';
import { connect } from '../database/connect.ts';
import { migrateDatabase } from '../database/migrate.ts';
import { createLog } from '../log.ts';
import { exitOnStartupError, readSettings, settingsSchema, StartupError } from '../settings.ts';
import { createCompany, newCompanySchema } from './create.ts';

const USAGE =
  'Usage: npm run company:create -- --name NAME --admin-email ADDRESS [--admin-name NAME]';

function readArguments() {
  const { values } = parseArgs({
    strict: false,
    options: {
      name: { type: 'string' },
      'admin-email': { type: 'string' },
      'admin-name': { type: 'string' },
    },
  });

  const company = newCompanySchema.safeParse({
    name: values.name,
    adminEmail: values['admin-email'],
    adminName: values['admin-name'],
  });
  if (!company.success) throw new StartupError(USAGE);
  return company.data;
}

async function main() {
  const company = readArguments();
  const settings = readSettings(settingsSchema.pick({ DATABASE_URL: true }), process.env);
  const log = createLog();
  const { db, pool } = await connect(settings.DATABASE_URL, log);

  try {
    await migrateDatabase(db, pool, log);
    await createCompany(db, company);
    console.log(`Created ${company.name}. ${company.adminEmail} can now sign in as its admin.`);
  } finally {
    await pool.end();
  }
}

await main().catch(exitOnStartupError);
