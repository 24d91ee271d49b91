import { test as baseTest, expect } from '@playwright/test';
import {
  openBrowserPhone,
  type BrowserPhone,
  type BrowserPhoneOptions,
} from '@plotside/dev/testing/browser-phone';
import {
  startTestServer,
  type TestServer,
  type TestServerOverrides,
} from '@plotside/dev/testing/test-server';

interface Fixtures {
  serverOverrides: TestServerOverrides;
  /** This test's own server and database. */
  server: TestServer;
  /** Opens the app on a new phone. A console error or warning on any phone fails the test. */
  openPhone: (options?: BrowserPhoneOptions) => Promise<BrowserPhone>;
}

export const test = baseTest.extend<Fixtures>({
  serverOverrides: [{}, { option: true }],

  server: async ({ serverOverrides }, use) => {
    const server = await startTestServer(serverOverrides);
    await use(server);
    await server.stop();
  },

  openPhone: async ({ browser, server }, use) => {
    const phones: BrowserPhone[] = [];
    await use(async (options) => {
      const phone = await openBrowserPhone(
        browser,
        String(process.env.PREVIEW_URL),
        server,
        options,
      );
      phones.push(phone);
      return phone;
    });
    const consoleProblems = phones.flatMap((phone) => phone.consoleProblems);
    await Promise.all(phones.map(({ page }) => page.context().close()));
    expect(consoleProblems).toEqual([]);
  },
});

export { expect };
