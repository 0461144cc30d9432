import type { Page } from '@playwright/test';

/** Saves the screen as it is now, light and dark, under screenshots/. */
export async function shoot(page: Page, name: string) {
  await page.getByRole('progressbar').first().waitFor({ state: 'hidden' });

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.screenshot({
      path: `screenshots/${name}.${colorScheme}.png`,
      animations: 'disabled',
      style: '#switches { display: none !important }',
    });
  }
}
