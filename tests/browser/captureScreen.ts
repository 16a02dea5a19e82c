import { createInstance } from 'i18next';
import type { Page } from 'playwright-core';
import { TEST_ACCOUNTS, TEST_PASSWORD } from '@/dev/testAccounts';
import { languages } from '@/translation/languages';
import { createApiClient } from '../support/apiServer';
import { PHONE_VIEWPORT, type Preview } from './preview';
import type { ScreenCase } from './screenCase';

export const VARIANTS = [
  'light',
  'dark',
  'german',
  'empty',
  'loading',
  'error',
  'offline',
] as const;
export type Variant = (typeof VARIANTS)[number];

const SAFE_AREA_INSETS = { top: 47, bottom: 24 };
const LONG_NAME_SUFFIX = ' von Hohenzollern-Sigmaringen am Bodensee zu Friedrichshafen';
const NAME_FIELD_PATTERN =
  /^(name|title|(client|coach|product|entitlement|studio)Name|eventTitle)$/;

export function hasVariant(screenCase: ScreenCase, variant: Variant): boolean {
  if (variant === 'empty') return screenCase.emptyAccount !== undefined;
  const loadsData = screenCase.account && !screenCase.isStatic && !screenCase.prepare;
  return ['light', 'dark', 'german'].includes(variant) || Boolean(loadsData);
}

/** A JSON reviver that makes the user German, and every name as long as a name can be. */
function toGermanWorstCase(key: string, value: unknown) {
  if (key === 'locale') return 'de';
  const isName = NAME_FIELD_PATTERN.test(key) && typeof value === 'string';
  return isName ? (value + LONG_NAME_SUFFIX).slice(0, 60) : value;
}

async function signIn(apiUrl: string, account: ScreenCase['account'], variant: Variant) {
  const anonymousApi = createApiClient(apiUrl);
  if (!account) return { api: anonymousApi, storage: {} };
  const email =
    typeof account === 'string' ? TEST_ACCOUNTS[account].email : await account(anonymousApi);
  const credentials = { email, password: TEST_PASSWORD };
  const { token, user } = await anonymousApi.post('/auth/signin', credentials);
  const api = createApiClient(apiUrl, token);
  const { items: studios } = await api.get('/studios');
  const replacer = variant === 'german' ? toGermanWorstCase : undefined;
  const session = {
    user: JSON.stringify(user, replacer),
    studios: JSON.stringify(studios, replacer),
  };
  return { api, storage: { sessionToken: token, 'persist:session': JSON.stringify(session) } };
}

async function interceptRequests(
  page: Page,
  apiUrl: string,
  variant: Variant,
  { responseOverrides = {} }: ScreenCase,
) {
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await page.route(`${apiUrl}/**`, async (route) => {
    if (variant === 'loading') return;
    if (variant === 'error') {
      return route.fulfill({ status: 500, headers, json: { code: 'internal_error', message: '' } });
    }
    const [, overrides] =
      Object.entries(responseOverrides).find(([path]) =>
        route
          .request()
          .url()
          .startsWith(apiUrl + path),
      ) ?? [];
    const reviver = variant === 'german' ? toGermanWorstCase : undefined;
    if (route.request().method() !== 'GET' || !(reviver || overrides)) return route.continue();
    const response = await route.fetch();
    if (response.headers()['content-type'] !== 'application/json')
      return route.fulfill({ response });
    const json = JSON.parse(await response.text(), reviver);
    return route.fulfill({ response, json: Object.assign(json, overrides) });
  });
}

async function waitUntilSettled(page: Page, variant: Variant) {
  await page.locator('#root :is([role=button], [role=tab])').first().waitFor({ state: 'attached' });
  const spinner = page.locator('[role=progressbar]:not([aria-valuenow])').first();
  // The button that opened a confirmation dialog stays busy until the dialog is answered.
  const isConfirming = await page
    .locator('body > :not(#root) [aria-modal=true]')
    .first()
    .isVisible();
  if (variant !== 'loading' && !isConfirming) {
    await page.waitForLoadState('networkidle');
    await spinner.waitFor({ state: 'hidden' });
  }
  // Sheets and lists measure themselves over a few frames, and emit no event when they are done.
  await page.waitForTimeout(600);
  // The live connection opens late and refetches, which makes the retry button busy.
  if (variant === 'error') await spinner.waitFor({ state: 'hidden' });
}

export async function captureScreen(
  preview: Preview,
  apiUrl: string,
  screenCase: ScreenCase,
  variant: Variant,
  outputPath: string,
) {
  const account = variant === 'empty' ? screenCase.emptyAccount : screenCase.account;
  const { api, storage } = await signIn(apiUrl, account, variant);
  const { formatLocale, translation } = languages[variant === 'german' ? 'de' : 'en'];
  const page = await preview.openPhone(apiUrl, {
    storage: { ...storage, isDevPanelHidden: 'true' },
    locale: formatLocale,
    colorScheme: variant === 'dark' ? 'dark' : 'light',
    viewport: variant === 'german' ? { width: 320, height: 694 } : PHONE_VIEWPORT,
  });
  const pageErrors: string[] = [];
  page.on('pageerror', (error) => pageErrors.push(error.message));

  try {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
    await interceptRequests(page, apiUrl, variant, screenCase);
    await page.goto(
      typeof screenCase.path === 'string' ? screenCase.path : await screenCase.path(api),
    );
    await waitUntilSettled(page, variant);
    if (screenCase.prepare) {
      const resources = { [formatLocale]: { translation } };
      const options = { lng: formatLocale, resources, interpolation: { escapeValue: false } };
      await screenCase.prepare(page, await createInstance().init(options));
      await waitUntilSettled(page, variant);
    }
    if (variant === 'offline') {
      await page.context().setOffline(true);
      await page.evaluate("navigator.connection.dispatchEvent(new Event('change'))");
      await page.getByText(translation.common.offline.banner).last().waitFor();
    }
    if (pageErrors.length > 0) throw new Error(pageErrors.join('\n'));
  } finally {
    await page.screenshot({ path: outputPath });
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.context().close();
  }
}
