// Runs a TypeScript file: `node scripts/run-bundled.mjs FILE [--jitless] ARGUMENT...`.
// It is bundled first, because tsx needs WebAssembly, which --jitless turns off.
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { buildSync } from 'esbuild';

const [entry, ...given] = process.argv.slice(2);
const flags = given.includes('--jitless') ? ['--jitless', '--no-expose-wasm'] : [];
const folder = mkdtempSync(join(tmpdir(), 'seating-'));
try {
  const outfile = join(folder, 'bundle.cjs');
  buildSync({ entryPoints: [entry], outfile, bundle: true, platform: 'node', logLevel: 'error' });
  const rest = given.filter((argument) => argument !== '--jitless');
  const run = spawnSync(process.execPath, [...flags, outfile, ...rest], { stdio: 'inherit' });
  process.exitCode = run.status ?? 1;
} finally {
  rmSync(folder, { recursive: true });
}
