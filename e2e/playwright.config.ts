import { defineConfig } from '@playwright/test';

import { LAUNCH, PHONE } from './support/chromium';
import { BASE_URL, SERVER } from './support/server';

export default defineConfig({
  outputDir: '../test-results',
  tsconfig: '../tsconfig.json',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    baseURL: BASE_URL,
    launchOptions: LAUNCH,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  webServer: { command: `node ${SERVER.args.join(' ')}`, cwd: SERVER.cwd, env: SERVER.env, url: BASE_URL },
});
