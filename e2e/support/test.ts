import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import { OFFICE_BUILD } from '@triplicate/server/http/office-files';
import { startMailWorker } from '@triplicate/server/mail/worker';
import { startScratchServer, type LocalServer } from '../../dev/local-server.ts';

type SignedInPage = (email: string, options?: BrowserContextOptions) => Promise<Page>;

interface Fixtures {
  /** The real server and its mail worker, on an empty database. */
  server: LocalServer;
  /** A browser of its own, as a client with no account has. */
  openBrowser: (url: string, options?: BrowserContextOptions) => Promise<Page>;
  openPhone: SignedInPage;
  openOffice: SignedInPage;
}

export const PHONE = { viewport: { width: 390, height: 844 } };
export const DESK = { viewport: { width: 1360, height: 900 } };

export const previewUrl = (server: LocalServer) =>
  `${process.env.PREVIEW_ORIGIN}/preview.html?api=${server.url}`;

export async function signIn(page: Page, { inbox }: LocalServer, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Code' }).fill(await inbox.takeCode(email));
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByText('Sign in to Triplicate')).toBeHidden();
  return page;
}

export const test = base.extend<Fixtures>({
  async server({}, provide) {
    const server = await startScratchServer({
      officeBuild: OFFICE_BUILD,
      previewOrigin: process.env.PREVIEW_ORIGIN,
    });
    const worker = await startMailWorker(server.services);

    await provide(server);

    await worker.stop();
    await server.close();
  },

  async openBrowser({ browser, server }, provide) {
    const crashes: Error[] = [];

    await provide(async (url, options) => {
      const page = await browser.newPage({ ...PHONE, baseURL: server.url, ...options });
      page.on('pageerror', (error) => crashes.push(error));
      await page.goto(url);
      return page;
    });

    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(crashes).toEqual([]);
  },

  async openPhone({ openBrowser, server }, provide) {
    await provide(async (email, options) =>
      signIn(await openBrowser(previewUrl(server), options), server, email),
    );
  },

  async openOffice({ openBrowser, server }, provide) {
    await provide(async (email, options) =>
      signIn(await openBrowser('/', { ...DESK, ...options }), server, email),
    );
  },
});

export { expect };
