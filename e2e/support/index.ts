import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';

export * from './storage';
export { expect };

function spaceOutTouches() {
  const { get } = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
  Object.defineProperty(TouchEvent.prototype, 'timeStamp', {
    get() {
      return get.call(this) * 1000;
    },
  });
}

/** Playwright's `test`, failing on any console error or uncaught exception that the test did not expect. */
export const test = base.extend<{ expectConsoleError: (pattern: RegExp) => void; tapsAreQuick: boolean }>({
  // A script taps faster than anyone reads, so the app is told that its taps are far apart, unless a test asks.
  tapsAreQuick: [false, { option: true }],
  context: async ({ context, tapsAreQuick }, provide) => {
    if (!tapsAreQuick) await context.addInitScript(spaceOutTouches);
    await provide(context);
  },
  expectConsoleError: [
    async ({ context }, provide) => {
      const errors: string[] = [];
      const expected: RegExp[] = [];
      context.on(
        'console',
        (message) =>
          message.type() === 'error' && errors.push(`${message.text()} at ${message.location().url}`),
      );
      context.on('weberror', (event) => errors.push(`${event.error().stack}`));
      await provide((pattern) => expected.push(pattern));
      expect(errors.filter((error) => !expected.some((pattern) => pattern.test(error)))).toEqual([]);
    },
    { auto: true },
  ],
});

/** Locators by role and exact name, which is how a screen reader finds things too. */
export const button = (scope, name) => scope.getByRole('button', { name, exact: true });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const dialog = (page) => page.getByRole('dialog').last();
export const toast = (page) => page.getByRole('status').last();

/** Picks an option of a dropdown. */
export async function choose(page, label, option) {
  await page.getByRole('combobox', { name: label, exact: true }).click();
  await button(dialog(page), option).click();
}

/** Runs `action`, which opens the file picker, and picks a file with that content. */
export async function pickFile(page, action, name, content) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), action()]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

/** What axe rates serious or critical on the page, as the rule and the markup that breaks it. */
export async function seriousFindings(page) {
  const { violations } = await new AxeBuilder({ page }).options({ resultTypes: ['violations'] }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`);
}
