import { tmpdir } from 'node:os';
import { join } from 'node:path';

const ROOT = join(__dirname, '../..');

// Kept in the environment, so that Playwright's workers get the same port.
const port = (process.env.E2E_PORT ??= `${20_000 + (process.pid % 10_000)}`);

export const BASE_URL = `http://127.0.0.1:${port}`;

/** Serves the exported web build together with the real gift server. */
export const SERVER = {
  args: ['--import', 'tsx', 'backend/planner.ts'],
  cwd: ROOT,
  env: {
    HOST: '127.0.0.1',
    PORT: port,
    DATABASE_PATH: join(tmpdir(), `seating-planner-test-${port}.sqlite`),
    WEB_ROOT: join(ROOT, 'frontend/dist/web'),
  },
};
