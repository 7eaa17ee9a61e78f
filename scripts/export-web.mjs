// The web build. Unless another gift server is set, "/" makes it share gifts through its own origin.
import { spawnSync } from 'node:child_process';

const { status } = spawnSync('npm run export:web -w frontend', {
  shell: true,
  stdio: 'inherit',
  env: { EXPO_PUBLIC_GIFT_SERVER_URL: '/', ...process.env },
});
process.exitCode = status ?? 1;
