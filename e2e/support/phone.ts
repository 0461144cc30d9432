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

/** Draws on the pad that is showing, on the phone or on the client's page. */
export async function drawSignature(page: Page) {
  const pad = page.getByLabel('Signature pad');
  await pad.hover({ position: { x: 40, y: 90 } });
  const { x, y } = await pad.evaluate((canvas) => canvas.getBoundingClientRect().toJSON());

  await page.mouse.down();
  for (const [step, height] of [30, 110, 50, 100, 65, 95, 70].entries()) {
    await page.mouse.move(x + 70 + step * 32, y + height);
  }
  await page.mouse.up();
}

export async function sign(phone: Page) {
  await drawSignature(phone);
  await tap(phone, 'Save signature');
}
