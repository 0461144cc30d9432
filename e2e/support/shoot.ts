import type { Page } from '@playwright/test';
import { drawSignature } from './phone.ts';

/** `SCREEN_SIZES=360x740,1180x820` also saves each phone screen at those sizes. */
const OTHER_SIZES = process.env.SCREEN_SIZES?.split(',') ?? [];

/** The page hears of a new size or colour scheme in one frame, and measures itself in the next. */
async function letRedraw(page: Page) {
  for (let frame = 0; frame < 2; frame++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
    await page.evaluate(
      () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 100 })),
    );
  }
}

async function saveLightAndDark(page: Page, name: string) {
  await letRedraw(page);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await letRedraw(page);
    await page.screenshot({
      path: `screenshots/${name}.${colorScheme}.png`,
      animations: 'disabled',
      style: '#switches { display: none !important }',
    });
  }
}

async function saveOtherSizes(phone: Page, name: string) {
  const ownSize = phone.viewportSize();

  for (const size of OTHER_SIZES) {
    const [width, height] = size.split('x').map(Number);
    await phone.setViewportSize({ width, height });
    await saveLightAndDark(phone, name.replace('phone/', `${size}/`));
  }

  await phone.setViewportSize(ownSize);
  await letRedraw(phone);
  // Resizing empties the pad, and the journey may be about to save what it drew.
  if (await phone.getByLabel('Signature pad').isVisible()) await drawSignature(phone);
}

/** Saves the screen as it is now, light and dark, under screenshots/. */
export async function shoot(page: Page, name: string, { loading = false } = {}) {
  await page
    .getByRole('progressbar')
    .first()
    .waitFor({ state: loading ? 'visible' : 'hidden' });

  await saveLightAndDark(page, name);
  if (name.startsWith('phone/') && OTHER_SIZES.length > 0) await saveOtherSizes(page, name);
}
