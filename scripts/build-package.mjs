// Builds dist/, which is all that the package holds: the `seating-planner` command and the web build.
import { execFileSync } from 'node:child_process';
import { cpSync, rmSync } from 'node:fs';

import { build } from 'esbuild';

execFileSync(process.execPath, ['scripts/export-web.mjs'], {
  stdio: 'inherit',
  // The package shares through its own origin, and is served from its root, whatever this shell says.
  env: { ...process.env, EXPO_PUBLIC_GIFT_SERVER_URL: '/', WEB_PATH: '' },
});
rmSync('dist', { recursive: true, force: true });
cpSync('frontend/dist/web', 'dist/web', { recursive: true });

await build({
  entryPoints: ['backend/planner.ts'],
  outfile: 'dist/planner.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Native code, so it is installed for the user's machine as the package's one dependency.
  external: ['better-sqlite3'],
});
