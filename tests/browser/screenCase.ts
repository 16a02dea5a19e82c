import type { TFunction } from 'i18next';
import type { Page } from 'playwright-core';
import type { TestAccountName } from '@/dev/testAccounts';
import type { ApiClient } from '../support/apiServer';

export type ScreenCase = {
  name: string;
  /** A seeded account, or a function that creates one and returns its e-mail. Omitted when signed out. */
  account?: TestAccountName | ((api: ApiClient) => Promise<string>);
  /** The account for which this screen is empty. */
  emptyAccount?: TestAccountName;
  path: string | ((api: ApiClient) => Promise<string>);
  /** Fields to merge into GET responses, by path prefix, for a state that the dev API cannot reach. */
  responseOverrides?: Record<string, object>;
  /** Opens a sheet or fills a form. `t` is in the language of the variant. */
  prepare?: (page: Page, t: TFunction) => Promise<unknown>;
  /** Skips the loading, error and offline variants: nothing loads, or another case shows them. */
  isStatic?: boolean;
};
