// The web build that the `seating-planner` command serves. "/" makes it share gifts through its own origin.
import { spawnSync } from 'node:child_process';

const { status } = spawnSync('npm run export:web -w frontend', {
  shell: true,
  stdio: 'inherit',
  env: { ...process.env, EXPO_PUBLIC_GIFT_SERVER_URL: '/' },
});
process.exitCode = status ?? 1;
