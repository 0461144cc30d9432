// Fails if a test login, demo data or a stand-in is in the exported phone bundles or the office build.
import assert from 'node:assert/strict';
import { globSync, readFileSync } from 'node:fs';

const DEV_WORDS = [
  'Ridgeline',
  'ridgeline.test',
  'example.test',
  'Harbor View',
  'Dana Reyes',
  'Airplane mode',
  'stands in for speech',
];
const DEV_MODULE =
  /^(?!.*node_modules).*\/(dev|testing)\/|node_modules\/(sql\.js|better-sqlite3|react-native-web|idb-keyval)\//;

const bundles = globSync('mobile/dist/**/*.hbc');
const officeFiles = globSync('office/dist/**/*.{js,html}');
assert.equal(bundles.length, 2, 'Export the iOS and Android bundles first.');
assert.notEqual(officeFiles.length, 0, 'Build the office first.');

for (const file of [...bundles, ...officeFiles]) {
  const bytes = readFileSync(file);
  const found = DEV_WORDS.filter((word) => bytes.includes(word));
  assert.equal(found.length, 0, `${file} holds ${found.join(', ')}`);
}

for (const bundle of bundles) {
  const { sources }: { sources: string[] } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'));
  const found = sources.filter((source) => DEV_MODULE.test(source));
  assert.equal(found.length, 0, `${bundle} holds ${found.join(', ')}`);
}

console.log('No test login, demo data or stand-in is in the phone bundles or the office build.');
