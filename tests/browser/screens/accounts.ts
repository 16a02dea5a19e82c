import { TEST_ACCOUNTS, TEST_PASSWORD } from '@/dev/testAccounts';
import { createApiClient, type ApiClient } from '../../support/apiServer';
import type { ScreenCase } from '../screenCase';

async function getJoinCode(api: ApiClient): Promise<string> {
  const credentials = { email: TEST_ACCOUNTS.coach.email, password: TEST_PASSWORD };
  const { token } = await api.post('/auth/signin', credentials);
  return (await createApiClient(api.baseUrl, token).get('/studios')).items[0].joinCode;
}

async function getJoinPath(api: ApiClient): Promise<string> {
  return `/join/${await getJoinCode(api)}`;
}

export const screenCases: ScreenCase[] = [
  { name: 'welcome', path: '/welcome' },
  { name: 'welcome-invited', path: getJoinPath },
  { name: 'sign-up', path: '/sign-up' },
  {
    name: 'sign-up-coach-errors',
    path: '/sign-up',
    async prepare(page, t) {
      await page.getByRole('combobox', { name: t('accounts.signUp.role') }).selectOption('coach');
      await page.getByRole('button', { name: t('accounts.signUp.submit') }).click();
    },
  },
  { name: 'sign-in', path: '/sign-in' },
  { name: 'reset-password', path: '/reset-password' },
  {
    name: 'reset-password-code',
    path: '/reset-password?email=camille@example.com',
    async prepare(page, t) {
      await page.getByRole('button', { name: t('accounts.reset.sendCode') }).click();
      await page.getByLabel(t('accounts.code.label')).fill('4821');
    },
  },
  { name: 'join-studio', account: 'clientWithoutStudio', path: '/join-studio', isStatic: true },
  { name: 'join-studio-link', account: 'clientWithoutStudio', path: getJoinPath },
  {
    name: 'join-studio-unknown',
    account: 'client',
    path: '/join-studio',
    async prepare(page, t) {
      await page.getByLabel(t('accounts.join.codeLabel')).fill('wwwwww');
      await page.getByRole('alert').waitFor();
    },
  },
  { name: 'profile-client', account: 'client', path: '/profile', isStatic: true },
  { name: 'profile-coach', account: 'coach', path: '/profile', isStatic: true },
  { name: 'edit-profile', account: 'client', path: '/edit-profile', isStatic: true },
  { name: 'language', account: 'client', path: '/language', isStatic: true },
  { name: 'change-password', account: 'client', path: '/change-password', isStatic: true },
  { name: 'change-email', account: 'client', path: '/change-email', isStatic: true },
  { name: 'verify-email', account: 'newClient', path: '/verify-email', isStatic: true },
  { name: 'studios', account: 'client', path: '/studios', isStatic: true },
  {
    name: 'delete-account-client',
    account: 'client',
    emptyAccount: 'newClient',
    path: '/delete-account',
  },
  { name: 'delete-account-coach', account: 'coach', path: '/delete-account' },
  { name: 'studio-settings', account: 'coach', path: '/studio-settings', isStatic: true },
  {
    name: 'studio-timezone',
    account: 'coach',
    path: '/studio-settings',
    prepare: (page, t) =>
      page.getByRole('button', { name: t('accounts.settings.timezone') }).click(),
  },
  { name: 'share-studio', account: 'coach', path: '/share-studio', isStatic: true },
  { name: 'not-found', account: 'client', path: '/no-such-page', isStatic: true },
  { name: 'first-run-checklist', account: 'newCoach', path: '/planning', isStatic: true },
];
