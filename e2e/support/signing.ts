import type { Page } from '@playwright/test';
import { drawSignature, tap } from './phone.ts';

/** Signs on the page that an emailed link opens, and waits for its thanks. */
export async function signOnPage(page: Page, name: string) {
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
  await drawSignature(page);
  await tap(page, 'Sign');
  await page.getByRole('heading', { name: 'Signed. Thank you.' }).waitFor();
}
