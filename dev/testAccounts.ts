/** The accounts that server/dev/seed creates. */
export const TEST_PASSWORD = 'rondo-test-login';

export const TEST_ACCOUNTS = {
  coach: { email: 'coach@example.com', label: 'Coach Léa' },
  client: { email: 'client@example.com', label: 'Client Camille' },
  overdueClient: { email: 'overdue@example.com', label: 'Client Hugo, overdue' },
  newCoach: { email: 'new-coach@example.com', label: 'Coach with an empty studio' },
  newClient: { email: 'new-client@example.com', label: 'Client of the empty studio' },
  clientWithoutStudio: { email: 'no-studio@example.com', label: 'Client without a studio' },
};

export type TestAccountName = keyof typeof TEST_ACCOUNTS;
