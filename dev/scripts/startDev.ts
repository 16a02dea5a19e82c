/** `npm run dev`: the API, the worker with beat, and Expo, which receives any further arguments. */
import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { setTimeout as delay } from 'node:timers/promises';

const apiPort = process.env.API_PORT ?? '8000';
const networkAddress = Object.values(networkInterfaces())
  .flat()
  .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;

// A phone on the same network must reach the API, and the links that it creates.
const env = {
  API_HOST: '0.0.0.0',
  PUBLIC_URL: `http://${networkAddress ?? '127.0.0.1'}:${apiPort}`,
  EXPO_OFFLINE: '1',
  ...process.env,
};
const children: ChildProcess[] = [];

function stopAll(exitCode: number): never {
  children.forEach((child) => child.kill());
  process.exit(exitCode);
}

function startProcess(cwd: string, command: string, args: string[], stdio: StdioOptions) {
  children.push(spawn(command, args, { cwd, env, stdio }).on('exit', (code) => stopAll(code ?? 1)));
}

async function startDev() {
  if (!existsSync('server/.venv')) {
    console.error("The server's packages are missing. Run: poetry -C server install");
    stopAll(1);
  }
  process.on('SIGINT', () => stopAll(0)).on('SIGTERM', () => stopAll(0));

  const outputOnly: StdioOptions = ['ignore', 'inherit', 'inherit'];
  startProcess('server', '.venv/bin/python', ['-m', 'dev.api'], outputOnly);
  while (!(await fetch(`http://127.0.0.1:${apiPort}/health`).catch(() => null))) await delay(250);
  console.log(`The API is at ${env.PUBLIC_URL}`);

  const workerArgs = ['--quiet', '--app', 'dev.worker', 'worker', '--beat', '--concurrency', '1'];
  startProcess('server', '.venv/bin/celery', workerArgs, outputOnly);
  startProcess(
    '.',
    'node_modules/.bin/expo',
    ['start', 'dev', ...process.argv.slice(2)],
    'inherit',
  );
}

void startDev();
