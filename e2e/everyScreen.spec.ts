import { eventRoute, hubRoute } from '@/constants/routes';
import { LANGUAGES } from '@/constants/languages';
import { unseatGuests } from '@/domain/seating/byHand';
import { applySeats, solve } from '@/domain/seating/solver';
import { sampleWedding } from '@/domain/sample/sampleWedding';
import { translator } from '@/locales';
import { buildEvent } from '@/testing/buildEvent';

import { expect, seedStorage, seriousFindings, storageEntry, test } from './support';

/** The sample, seated but for a few guests, so that every screen has something to show. */
function weddingIn(t) {
  const sample = sampleWedding(t);
  const seated = applySeats(sample, solve(sample, { mode: 'startOver', seed: 1 }).seats);
  const { gifts } = buildEvent({ event: sample.event, gifts: [{ price: 45, reserved: true }, {}] });
  return { ...unseatGuests(seated, [sample.guests[0].id, sample.guests[30].id]), gifts };
}

/** Each screen's address, and the buttons to press there, each of which opens a further view. */
function tour(doc, t) {
  const at = (screen, params?) => eventRoute(doc.event.id, screen, params);
  return [
    ['/', t('events.create')],
    ['/settings'],
    [hubRoute(doc.event.id)],
    [at('guests'), t('guests.list.sortAndFilter')],
    [at('guests/edit', { guest: doc.guests[1].id }), t('guests.chooseGuests')],
    [at('guests/bulk')],
    [at('guests/import')],
    [at('guests/groups'), t('guests.groups.new')],
    [at('guests/circles'), t('circles.new')],
    [at('wishes'), t('circles.wishes.add')],
    [at('plan'), t('roomPlan.tray.title')],
    [at('plan', { guest: doc.guests[1].id })],
    [at('plan', { add: 'tables' })],
    [at('auto-seat'), t('autoSeat.setup.run')],
    [at('tables')],
    [at('check')],
    [at('exports', { document: 'chart' })],
    [at('gifts'), t('gifts.add')],
  ];
}

/** Text that runs past the side of the window, other than in a row that scrolls sideways or on the plan. */
function textOffScreen() {
  const scrollsSideways = (node) =>
    node && (getComputedStyle(node).overflowX === 'auto' || scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((node) => node.getBoundingClientRect().right > innerWidth + 1 && !scrollsSideways(node))
    .map((node) => node.textContent);
}

test.use({ viewport: { width: 360, height: 640 }, contextOptions: { reducedMotion: 'reduce' } });

LANGUAGES.forEach((language, index) => {
  const appearance = index % 2 ? 'light' : 'dark';

  test(`every screen in ${language}, ${appearance}, fits a small phone and has no serious axe finding`, async ({
    page,
  }) => {
    test.slow();
    const t = translator(language);
    const doc = weddingIn(t);
    await seedStorage(page, { ...storageEntry(doc), preferences: JSON.stringify({ language, appearance }) });
    const check = async (view) => {
      expect.soft(await seriousFindings(page), view).toEqual([]);
      expect.soft(await page.evaluate(textOffScreen), view).toEqual([]);
      expect.soft(await page.locator('body').innerText(), view).not.toMatch(/\[missing|%\{|undefined|NaN/);
    };
    for (const [address, ...presses] of tour(doc, t)) {
      await page.goto(address);
      await expect(page.getByRole('heading').last()).toBeVisible();
      await check(address);
      for (const name of presses) {
        await page.getByRole('button', { name }).last().click();
        await expect(page.getByText(t('autoSeat.running.title'))).toBeHidden();
        await check(`${address}: ${name}`);
      }
    }
  });
});
