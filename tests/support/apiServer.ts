import { findFreePort, startServerProcess } from './processes';

export type ApiServer = { url: string; stop: () => Promise<void> };

/** Starts the dev API on a temporary database. */
export async function startApiServer({ isSeeded }: { isSeeded: boolean }): Promise<ApiServer> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const args = ['-m', 'dev.api', '--temporary', ...(isSeeded ? [] : ['--no-seed'])];
  const stop = await startServerProcess(`${url}/dev/state`, '.venv/bin/python', args, {
    cwd: 'server',
    env: { ...process.env, API_HOST: '127.0.0.1', API_PORT: String(port), PUBLIC_URL: url },
  });
  return { url, stop };
}

/** Calls the API directly, to arrange or inspect data. It throws on any refusal. */
export function createApiClient(apiUrl: string, token?: string) {
  async function sendRequest(method: string, path: string, body?: unknown): Promise<any> {
    const response = await fetch(apiUrl + path, {
      method,
      headers: { 'Content-Type': 'application/json', Authorization: `Bearer ${token}` },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : undefined;
  }
  return {
    baseUrl: apiUrl,
    get: (path: string) => sendRequest('GET', path),
    post: (path: string, body: unknown = {}) => sendRequest('POST', path, body),
    put: (path: string, body: unknown = {}) => sendRequest('PUT', path, body),
    patch: (path: string, body: unknown) => sendRequest('PATCH', path, body),
    delete: (path: string, body?: unknown) => sendRequest('DELETE', path, body),
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
