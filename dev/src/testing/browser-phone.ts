import type { Browser, BrowserContextOptions, Page, WebSocketRoute } from '@playwright/test';
import type { Language } from '@plotside/contract';
import { signIn } from './browser-sign-in';
import type { TestServer } from './test-server';

export interface BrowserPhoneOptions extends BrowserContextOptions {
  /** Signs this account in through the app's screens. */
  account?: { contact: string };
  /** The language chosen at sign-in. */
  language?: Language;
  /** The first path to open, as a deep link would. */
  path?: string;
}

export type BrowserPhone = Awaited<ReturnType<typeof openBrowserPhone>>;

/** Chromium logs these itself for every refused or interrupted request. */
const NETWORK_LOG_PATTERN =
  /^Failed to load resource|^WebSocket (connection to|is already in CLOSING)/;

function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !NETWORK_LOG_PATTERN.test(message.text())) problems.push(message.text());
  });
  return problems;
}

/** Opens the app in a phone-sized browser context with storage of its own. */
export async function openBrowserPhone(
  browser: Browser,
  appUrl: string,
  server: Pick<TestServer, 'url' | 'otpSender'>,
  { account, language = 'en', path = '/', ...contextOptions }: BrowserPhoneOptions = {},
) {
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: { width: 360, height: 740 },
    locale: 'en-KE',
    timezoneId: 'UTC',
    ...contextOptions,
    // Chromium treats a page that was loaded in airplane mode as public, so it needs this to reach loopback.
    permissions: ['local-network-access', ...(contextOptions.permissions ?? [])],
  });
  await context.addInitScript(
    `if (location.protocol === 'http:') localStorage.apiUrl = '${server.url}'`,
  );

  // Chromium's offline mode leaves open WebSockets connected, so they are routed and closed here.
  let isOnline = true;
  const openSockets: WebSocketRoute[] = [];
  await context.routeWebSocket(/socket\.io/, async (socket) => {
    if (isOnline) openSockets.push(socket, socket.connectToServer());
    else await socket.close();
  });
  // A running preview must not reload the page when a source file changes.
  await context.routeWebSocket(/\/(hot|message|expo-dev-plugins\/broadcast)$/, () => undefined);

  const page = await context.newPage();
  const consoleProblems = collectConsoleProblems(page);
  await page.goto(path);
  if (account) await signIn(page, server.otpSender, account.contact, language);

  return {
    page,
    consoleProblems,
    /** Switches airplane mode. The app's own files still load, as an installed app's do. */
    async setOnline(shouldBeOnline: boolean) {
      isOnline = shouldBeOnline;
      const appFilePattern = `${appUrl}/**`;
      if (isOnline) await context.unroute(appFilePattern);
      else
        await context.route(appFilePattern, async (route) =>
          route.fulfill({ response: await route.fetch() }),
        );
      await context.setOffline(!isOnline);
      if (!isOnline) await Promise.all(openSockets.splice(0).map((socket) => socket.close()));
    },
    /** Kills the app and starts it again on its first screen. */
    async restartApp() {
      await page.goto('about:blank');
      await page.goto('/');
    },
    async tapNotification(plotId: string) {
      await page.evaluate((data) => window.postMessage(data), { event: 'newMessage', plotId });
    },
  };
}
