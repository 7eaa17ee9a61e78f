// `npm start`: Expo's dev server, with the gift server beside it. Arguments go to Expo.
import { spawn } from 'node:child_process';
import { join } from 'node:path';

import { launch } from '../backend/launch';
import { DEFAULT_PORT } from '../backend/settings';
import { planDevServer } from './devServer';

async function start(): Promise<void> {
  const { address, args, env, advice } = await planDevServer(process.env.HOST);
  // A list shared from this machine's browser still needs a link that a phone can open.
  process.env.PUBLIC_URL ||= `http://${address}:${process.env.PORT || DEFAULT_PORT}`;
  const server = await launch('Gift server');
  if (!server) return;
  if (advice) console.log(advice);

  // Expo keeps the terminal to itself, which it needs to draw its QR code and read keys.
  const expo = spawn(process.execPath, [...args, ...process.argv.slice(2)], {
    cwd: join(__dirname, '..', 'frontend'),
    stdio: 'inherit',
    env: { ...env, ...process.env, EXPO_PUBLIC_DEV_GIFT_PORT: String(server.port) },
  });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.once(signal, () => expo.kill(signal));
  expo.once('exit', (code) => {
    process.exitCode = code ?? 0;
    void server.stop();
  });
}

void start();
