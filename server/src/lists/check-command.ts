import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { decimalMarkSchema, mapsName } from '@triplicate/domain/lists/import/fields';
import { blankValues } from '@triplicate/domain/lists/import/values';
import { listKindSchema } from '@triplicate/domain/lists/kinds';
import * as z from 'zod';
import { exitOnStartupError, StartupError } from '../settings.ts';
import { readInWorker } from './files/in-worker.ts';

const USAGE =
  'Usage: npm run --silent import:check -- employees|trades|materials FILE [--decimal point|comma]';

const argumentsSchema = z.object({
  positionals: z.tuple([listKindSchema, z.string()]),
  values: z.strictObject({ decimal: decimalMarkSchema.optional() }),
});

function readArguments() {
  const given = parseArgs({ strict: false, options: { decimal: { type: 'string' } } });
  const { data } = argumentsSchema.safeParse(given);
  if (!data) throw new StartupError(USAGE);

  // npm runs scripts at the project's root, and says where it was called from.
  const [kind, name] = data.positionals;
  const file = path.resolve(process.env.INIT_CWD ?? '', name);
  return { kind, file, choices: { decimalMark: data.values.decimal } };
}

async function main() {
  const { kind, file, choices } = readArguments();

  const { mapping, headings, rows, problems } = await readFile(file)
    .then((content) => readInWorker({ kind, content, choices }))
    .catch((error: Error) => {
      throw new StartupError(error.message);
    });
  if (!mapsName(mapping)) {
    throw new StartupError(
      'No column of names was found. Head it “Name”, or choose it in the office.',
    );
  }

  for (const { row, text } of headings) {
    console.error(`Row ${row} was skipped as a heading: ${text}`);
  }

  const entries = rows.map(({ values }) => ({ ...blankValues[kind], ...values }));
  console.log(JSON.stringify({ rows: entries, problems }, null, 2));
}

await main().catch(exitOnStartupError);
