import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';

/** The export puts a hash of its content in the name of every file under these. */
const HASHED_FILES = /^\/(_expo|assets)\//;

/** Serves the exported single-page app: its files, and index.html for each of its routes. */
export function createWebApp(root: string): Hono {
  const index = join(root, 'index.html');
  if (!existsSync(index)) throw new Error(`There is no web build in ${root}. Run: npm run export:web`);
  const serveIndex = serveStatic({ path: index });

  return new Hono().get(
    '*',
    async (c, next) => {
      await next();
      const lasting = c.res.ok && HASHED_FILES.test(c.req.path);
      c.header('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
    serveStatic({ root }),
    (c, next) => (HASHED_FILES.test(c.req.path) ? next() : serveIndex(c, next)),
  );
}
