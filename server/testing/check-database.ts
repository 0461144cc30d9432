import { scratchDatabase } from '../../dev/database.ts';
import { exitOnStartupError } from '../src/settings.ts';

/** Without PostgreSQL, the run ends with one line and not with a failure for every test. */
export async function setup() {
  const database = await scratchDatabase().catch(exitOnStartupError);
  await database.drop();
}
