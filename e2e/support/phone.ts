import type { Page } from '@playwright/test';
import { sitePicture } from '../../dev/fixtures/pictures.ts';

/** Taps buttons in turn. A string is the whole label. */
export async function tap(page: Page, ...names: (string | RegExp)[]) {
  for (const name of names) await page.getByRole('button', { name, exact: true }).click();
}

/** Text on the screen that is on top. Screens beneath it are still in the page. */
export function shown(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export function setAirplaneMode(phone: Page, on: boolean) {
  return phone.getByLabel('Airplane mode').setChecked(on);
}

export async function takePhoto(phone: Page, variant = 0) {
  const chooser = phone.waitForEvent('filechooser');
  await tap(phone, 'Add photo', 'Camera');
  await (
    await chooser
  ).setFiles({ name: 'site.jpg', mimeType: 'image/jpeg', buffer: await sitePicture(variant) });
  await phone.getByRole('dialog').waitFor({ state: 'hidden' });
}
