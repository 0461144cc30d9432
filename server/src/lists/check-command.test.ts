import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';

const COMMAND = path.join(import.meta.dirname, 'check-command.ts');

/** Runs it as npm does from the file's folder, with no database in the environment. */
function check(kind, content, ...options) {
  const folder = mkdtempSync(path.join(tmpdir(), 'triplicate-check-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(path.join(folder, 'list.csv'), content);

  return spawnSync(process.execPath, [COMMAND, kind, 'list.csv', ...options], {
    env: { INIT_CWD: folder },
    encoding: 'utf8',
  });
}

it('prints a file’s rows and problems', () => {
  const { stdout } = check('trades', 'Trade,Rate\nWelder,$61.50\nDiver,ask');

  expect(JSON.parse(stdout)).toEqual({
    rows: [{ name: 'Welder', regularRate: '61.5', overtimeRate: null, active: true }],
    problems: [{ row: 3, cause: expect.stringContaining('“ask” is not a number') }],
  });
});

it('takes the answer to how numbers are read', () => {
  const { stdout } = check('materials', 'Name;Price\nPanel;1.284', '--decimal', 'comma');

  expect(JSON.parse(stdout).rows).toMatchObject([{ unitPrice: '1284' }]);
});

it.each([
  ['materials', '%PDF-1.7', 'not a spreadsheet'],
  ['materials', 'Goods,Price\nTape,1', 'No column of names'],
  ['tools', 'Name\nHammer', 'Usage:'],
])('fails with a reason for %s in %j', (kind, content, reason) => {
  expect(check(kind, content)).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(reason),
  });
});
