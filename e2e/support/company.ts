import { expect, type Page } from '@playwright/test';
import { sitePicture } from '../../dev/fixtures/pictures.ts';
import { tap } from './phone.ts';

/** Follows a link of the office's sidebar. */
export async function openSection(office: Page, name: string) {
  await office.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click();
  await office.getByRole('heading', { name, level: 1 }).waitFor();
}

export async function fillIn(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function chooseLogo(office: Page) {
  const chooser = office.waitForEvent('filechooser');
  await tap(office, 'Choose logo');

  const logo = { name: 'logo.jpg', mimeType: 'image/jpeg', buffer: await sitePicture() };
  await (await chooser).setFiles(logo);
  await expect(office.getByAltText('Company logo')).toHaveJSProperty('naturalWidth', 480);
}
