// The web build. Unless another gift server is set, "/" makes it share gifts through its own origin.
import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';

import { generateSW } from 'workbox-build';

import appConfig from '../frontend/app.config.js';

const FOLDER = 'frontend/dist/web';
const base = appConfig({ config: {} }).experiments.baseUrl ?? '';

const { status } = spawnSync('npm run export:web -w frontend', {
  shell: true,
  stdio: 'inherit',
  env: { EXPO_PUBLIC_GIFT_SERVER_URL: '/', ...process.env },
});
if (status !== 0) process.exit(status ?? 1);

// Expo puts the base path before its own links only.
const page = readFileSync(join(FOLDER, 'index.html'), 'utf8').replace(
  /href="(\/(manifest\.json|icons\/))/g,
  (_, path) => `href="${base}${path}`,
);
// A static host answers a screen's address with 404.html, and GitHub Pages would drop the _ folders.
for (const [name, text] of Object.entries({ 'index.html': page, '404.html': page, '.nojekyll': '' }))
  writeFileSync(join(FOLDER, name), text);
rmSync(join(FOLDER, 'metadata.json'));

const screens = readdirSync('frontend/app')
  .map((file) => parse(file).name)
  .filter((name) => /^[a-z]/.test(name));

// It caches the build's own files and nothing else, so gift lists and their pages always come from the server.
const { warnings } = await generateSW({
  globDirectory: FOLDER,
  globPatterns: ['**/*'],
  globIgnores: ['404.html'],
  swDest: join(FOLDER, 'service-worker.js'),
  maximumFileSizeToCacheInBytes: 20_000_000,
  dontCacheBustURLsMatching: /^(_expo|assets)\//,
  navigateFallback: 'index.html',
  navigateFallbackAllowlist: [new RegExp(`^${base}/(${screens.join('|')})?([/?]|$)`)],
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
// Such as a file left out, without which the app would not start offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
