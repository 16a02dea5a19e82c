import type { Browser } from 'playwright-core';
import { launchChromium } from '@/dev/scripts/launchChromium';
import { startApiServer } from '../support/apiServer';
import { findFreePort, startServerProcess } from '../support/processes';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** PREVIEW_URL and PREVIEW_API_URL reuse the servers of a running `npm run dev`. */
function findRunningServer(url: string | undefined) {
  return url ? { url, stop: async () => {} } : undefined;
}

async function startWebServer() {
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  const args = ['start', 'dev', '--localhost', '--no-dev', '--port', String(port)];
  const stop = await startServerProcess(url, 'node_modules/.bin/expo', args, {
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
  });
  return { url, stop };
}

/** Starts the dev API, the browser preview and Chromium. */
export async function startPreview({ isSeeded }: { isSeeded: boolean }) {
  const [apiServer, webServer, browser] = await Promise.all([
    findRunningServer(process.env.PREVIEW_API_URL) ?? startApiServer({ isSeeded }),
    findRunningServer(process.env.PREVIEW_URL) ?? startWebServer(),
    launchChromium(),
  ]);

  /** Opens a phone-sized page whose localStorage starts with `storage`. */
  async function openPhone({
    storage = {},
    ...options
  }: Parameters<Browser['newContext']>[0] & { storage?: Record<string, string> } = {}) {
    const entries = Object.entries({ apiUrl: apiServer.url, ...storage });
    const context = await browser.newContext({
      baseURL: webServer.url,
      viewport: PHONE_VIEWPORT,
      locale: 'en-GB',
      timezoneId: 'Europe/Paris',
      reducedMotion: 'reduce',
      storageState: {
        cookies: [],
        origins: [
          {
            origin: webServer.url,
            localStorage: entries.map(([name, value]) => ({ name, value })),
          },
        ],
      },
      ...options,
    });
    // Without Metro's sockets, saving a file does not reload the page halfway through.
    await context.routeWebSocket(/\/(hot|message)$/, () => undefined);
    context.setDefaultNavigationTimeout(300_000);
    context.setDefaultTimeout(60_000);
    return context.newPage();
  }

  async function stop() {
    await browser.close();
    await Promise.all([apiServer.stop(), webServer.stop()]);
  }

  return { apiUrl: apiServer.url, openPhone, stop };
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;
