import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { type ServerOptions, startServer } from '../server';

export function scratchFolder() {
  const path = mkdtempSync(join(tmpdir(), 'gift-server-'));
  return { path, remove: () => rmSync(path, { recursive: true, force: true }) };
}

/** The real server, in this process, on a free loopback port and a database of its own. */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
  const folder = scratchFolder();
  const databasePath = join(folder.path, 'gifts.sqlite');
  const server = await startServer({ port: 0, host: '127.0.0.1', databasePath, ...options });
  return {
    url: `http://127.0.0.1:${server.port}`,
    folder: folder.path,
    stop: () => server.stop().then(folder.remove),
  };
}

/** A server script in a process of its own. It prints its address first. */
export async function spawnServer(script: string, env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', script], {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const closed = once(child, 'close');
  const [line] = await Promise.race([
    once(createInterface(child.stdout), 'line'),
    closed.then(() => Promise.reject(new Error(output))),
  ]);
  return {
    url: line.match(/http:\S+/)[0] as string,
    output: () => output,
    async kill() {
      child.kill('SIGKILL');
      await closed;
    },
  };
}

export const gift = (remoteId: string, details = {}) => ({
  remoteId,
  title: `Gift ${remoteId}`,
  note: null,
  price: null,
  url: null,
  reserved: false,
  ...details,
});

export async function publish(serverUrl: string, gifts: object[], title = 'Ana & Luis') {
  const response = await fetch(`${serverUrl}/v1/lists`, {
    method: 'POST',
    body: JSON.stringify({ title, gifts }),
  });
  const publication = await response.json();
  return { ...publication, api: `${serverUrl}/v1/lists/${publication.remoteListId}` };
}
