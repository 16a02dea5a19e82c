/** Importing this module gives the test file its own API server, database and clock. */
import { createApiClient, startApiServer, type ApiServer } from './apiServer';

/** Monday, 09:00 in Europe/Paris. Every test starts at this time. */
const TEST_NOW = '2027-01-11T08:00:00Z';

let server: ApiServer;
let clockOffsetMs = 0;

beforeAll(async () => {
  server = await startApiServer({ isSeeded: false });
});
afterAll(() => server.stop());
beforeEach(async () => {
  await setServerTime(TEST_NOW);
  await setCardOutcome(null);
});

export function getApiUrl(): string {
  return server.url;
}

export function getServerTime(): Date {
  return new Date(Date.now() + clockOffsetMs);
}

export async function setServerTime(now: string) {
  await createApiClient(server.url).put('/dev/clock', { now });
  clockOffsetMs = Date.parse(now) - Date.now();
}

export async function setCardOutcome(
  outcome: 'succeed' | 'decline' | 'time_out' | 'fail_renewal' | null,
) {
  await createApiClient(server.url).put('/dev/processor', { outcome });
}

export async function runDueJobs() {
  await createApiClient(server.url).post('/dev/jobs/run');
}

/** Delivers the queued e-mails, and returns those to `recipient`, oldest first. */
export async function listEmails(recipient: string): Promise<{ subject: string; text: string }[]> {
  await runDueJobs();
  return createApiClient(server.url).get(`/dev/outbox?recipient=${encodeURIComponent(recipient)}`);
}
