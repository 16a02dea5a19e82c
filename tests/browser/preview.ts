import type { Browser } from 'playwright-core';
import { launchChromium } from '@/dev/scripts/launchChromium';
import { findFreePort, startServerProcess } from '../support/processes';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

async function startWebServer() {
  // PREVIEW_URL reuses the bundler of a running `npm run dev`.
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => {} };
  const port = await findFreePort();
  const url = `http://localhost:${port}`;
  // With --no-dev, the web page gets none of NativeWind's styles.
  const args = ['start', 'dev', '--localhost', '--port', String(port)];
  const stop = await startServerProcess(url, 'node_modules/.bin/expo', args, {
    env: { ...process.env, CI: '0', BROWSER: 'none', EXPO_OFFLINE: '1' },
  });
  return { url, stop };
}

/** Starts the browser preview and Chromium. */
export async function startPreview() {
  const [webServer, browser] = await Promise.all([startWebServer(), launchChromium()]);

  /** Opens a phone-sized page whose localStorage starts with `storage`. */
  async function openPhone(
    apiUrl: string,
    {
      storage = {},
      ...options
    }: Parameters<Browser['newContext']>[0] & { storage?: Record<string, string> } = {},
  ) {
    const entries = Object.entries({ apiUrl, ...storage });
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
    await webServer.stop();
  }

  return { openPhone, stop };
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;
