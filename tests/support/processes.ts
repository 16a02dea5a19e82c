import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts a process, and resolves once it answers at `url`. */
export async function startServerProcess(
  url: string,
  command: string,
  args: string[],
  options: SpawnOptions,
) {
  const child = spawn(command, args, { stdio: ['ignore', 'ignore', 'inherit'], ...options });
  const exited = once(child, 'exit');
  while (!(await fetch(url).catch(() => null))) {
    if (child.exitCode !== null) throw new Error(`${command} exited with code ${child.exitCode}`);
    await delay(100);
  }
  return async function stopProcess() {
    child.kill('SIGINT');
    await exited;
  };
}
