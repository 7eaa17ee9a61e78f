// Builds dist/, which is all that the package holds: the `seating-planner` command and the web build.
import { execSync } from 'node:child_process';
import { cpSync, realpathSync, rmSync } from 'node:fs';

const project = process.env.npm_config_local_prefix;

// This is the `prepare` script, the only one that npm runs for an install from a git URL.
// npm also runs it after a plain install in a clone, which has no use for the package.
const isInstallInClone =
  !['pack', 'publish', 'run', 'run-script'].includes(process.env.npm_command) &&
  process.env.npm_config_global !== 'true' &&
  project !== undefined &&
  realpathSync(project) === realpathSync('.');

if (!isInstallInClone) {
  // Neither the outer command's flags, which arrive as variables, nor a server set in the shell may steer this.
  const env = {
    ...process.env,
    npm_config_global: 'false',
    npm_config_dry_run: 'false',
    EXPO_PUBLIC_GIFT_SERVER_URL: '/',
  };
  // Standard output is left to `npm pack`, whose callers read the tarball's name from it.
  const run = (line) => execSync(line, { env, stdio: ['ignore', process.stderr, process.stderr] });
  run('node scripts/install-if-needed.mjs');
  run('node scripts/export-web.mjs');

  rmSync('dist', { recursive: true, force: true });
  cpSync('frontend/dist/web', 'dist/web', { recursive: true });
  const { build } = await import('esbuild');
  await build({
    entryPoints: ['backend/planner.ts'],
    outfile: 'dist/planner.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
    // Native code, so it is installed for the user's machine as the package's one dependency.
    external: ['better-sqlite3'],
  });
}
