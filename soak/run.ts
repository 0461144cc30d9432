import { parseArgs } from 'node:util';
import * as z from 'zod';
import type { Ending } from './checks/nothing-lost.ts';
import { startSimulation } from './simulate.ts';

const REPORT_EVERY = 50;

const optionsSchema = z.object({
  seed: z.coerce.number().pipe(z.int32()),
  runs: z.coerce.number().pipe(z.int32().positive()),
});

function printEndings(endings: Ending[]): void {
  const counts: Record<string, Record<string, number>> = {};
  for (const { kind, place } of endings) {
    const ofKind = (counts[kind] ??= {});
    ofKind[place] = (ofKind[place] ?? 0) + 1;
  }

  console.log('Where the work ended up:');
  console.table(counts);
}

/** Each schedule has its own seed, counted up from the first, so that any one can be run alone. */
async function soak({ seed: firstSeed, runs }: z.infer<typeof optionsSchema>): Promise<void> {
  const simulation = await startSimulation();
  const endings: Ending[] = [];
  let passed = 0;

  try {
    while (passed < runs) {
      endings.push(...(await simulation.runSeed(firstSeed + passed, { shrink: runs === 1 })));
      passed += 1;
      if (passed % REPORT_EVERY === 0 || passed === runs) {
        console.log(`${passed} of ${runs} schedules passed`);
      }
    }
    printEndings(endings);
  } catch (error) {
    console.error(error);
    console.error(
      `\nRepeat and shorten it with: npm run soak -- --seed ${firstSeed + passed} --runs 1`,
    );
    process.exitCode = 1;
  } finally {
    await simulation.close();
  }
}

const { values } = parseArgs({
  options: { seed: { type: 'string', default: '1' }, runs: { type: 'string', default: '100' } },
});
const { data: options } = optionsSchema.safeParse(values);

if (options) {
  await soak(options);
} else {
  console.error('--seed and --runs take whole numbers, as in: npm run soak -- --seed 1 --runs 100');
  process.exitCode = 1;
}
