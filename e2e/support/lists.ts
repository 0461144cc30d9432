import { expect, type Locator, type Page } from '@playwright/test';
import type { ListKind } from '@triplicate/domain/lists/kinds';

/** A path, or a name with its content. */
type Upload = Parameters<Locator['setInputFiles']>[0];

export function csvUpload(name: string, lines: string[]) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}

export async function chooseFile(office: Page, file: Upload) {
  await office.getByLabel('Choose a file').setInputFiles(file);
  await office.getByRole('region', { name: 'Columns' }).waitFor();
}

/** Imports a file with no problems into one of the company's lists, and ends on that list. */
export async function importList(office: Page, kind: ListKind, file: Upload) {
  await office.goto(`/lists/${kind}/import`);
  await chooseFile(office, file);
  await office.getByRole('button', { name: /^Import \d/ }).click();

  await expect(office).toHaveURL(`/lists/${kind}`);
}
