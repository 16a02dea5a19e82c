import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { TestAccountName } from '@/dev/testAccounts';
import type { ApiClient } from '../support/apiServer';

export type ScreenCase = {
  name: string;
  /** Omitted for a signed-out screen. */
  account?: TestAccountName;
  /** The account for which this screen is empty. */
  emptyAccount?: TestAccountName;
  path: string | ((api: ApiClient) => Promise<string>);
  /** Opens a sheet or fills a form. `t` is in the language of the variant. */
  prepare?: (page: Page, t: TFunction) => Promise<unknown>;
  /** True for a screen that loads nothing, and so has no loading, error or offline variant. */
  isStatic?: boolean;
};
