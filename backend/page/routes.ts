import { fillPath, keySchema, LIST_PAGE, type SharedGift } from '@seating-planner/contract';
import { type Context, Hono } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { languageDetector } from 'hono/language';
import { secureHeaders } from 'hono/secure-headers';

import { type Language, LANGUAGES } from '../../frontend/constants/languages';
import { ApiError, toApiError } from '../apiError';
import { limitBody } from '../bodyLimit';
import type { ListStore } from '../listStore';
import type { Limiters } from '../rateLimit';
import { digest, randomToken } from '../tokens';
import { STYLE } from './style';
import { type Choice, listPage, type Receipts, troublePage } from './views';

const FORM_BYTES = 2_000;

const COOKIE = 'receipts';
const COOKIE_SECONDS = 365 * 86_400;
/** As many as fit in a cookie. */
const MOST_RECEIPTS = 100;

const detectLanguage = languageDetector({
  order: ['header'],
  caches: false,
  supportedLanguages: [...LANGUAGES],
  fallbackLanguage: 'en',
  convertDetectedLanguage: (tag) => (/^zh\b/i.test(tag) ? 'zh-Hans' : tag),
});

const lockDown = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: [`'sha256-${digest(STYLE).toString('base64')}'`],
    imgSrc: ['data:'],
    formAction: ["'self'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
  referrerPolicy: 'no-referrer',
  xFrameOptions: 'DENY',
  // These two are for whoever terminates TLS to decide; over plain http they only make browsers complain.
  strictTransportSecurity: false,
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
});

const languageOf = (c: Context): Language => c.get('language') as Language;

const receiptsInCookie = (c: Context): string[] => getCookie(c, COOKIE)?.split('.', MOST_RECEIPTS) ?? [];

/** What a guest who has tapped Reserve is shown. */
function choose(remoteId: string, gift: SharedGift | undefined, isOwn: boolean): Choice {
  if (!gift) return { remoteId, step: 'removed' };
  if (!gift.reserved) return { remoteId, step: 'ask', receipt: randomToken() };
  return { remoteId, step: isOwn ? 'won' : 'taken' };
}

/** What a guest who has sent a form is shown, going by how the gift now stands. */
function conclude(remoteId: string, gift: SharedGift | undefined, isOwn: boolean, step: string): Choice {
  if (!gift) return { remoteId, step: 'removed' };
  if (isOwn) return { remoteId, step: step === 'askBack' ? 'askBack' : 'won' };
  return { remoteId, step: step === 'reserve' && gift.reserved ? 'lost' : 'freed' };
}

/**
 * The guests' page: plain forms and no script, so that it works in any messaging app's browser.
 * The form that reserves carries a random receipt. A guest who taps twice, or resends after a dropped
 * connection, is known by it. The browser keeps it in a cookie, by which the guest can take the gift back.
 */
export function createGuestPage(store: ListStore, limit: Limiters, publicUrl: string | undefined): Hono {
  function keepReceipts(c: Context, id: string, receipts: Receipts): void {
    // Sent to this list only, so that nothing links one guest's visits to two lists.
    const { pathname: path } = new URL(fillPath(LIST_PAGE, { id }).slice(1), `${publicUrl ?? 'http://any'}/`);
    if (receipts.size === 0) return void deleteCookie(c, COOKIE, { path });
    const value = [...receipts.values()].slice(-MOST_RECEIPTS).join('.');
    setCookie(c, COOKIE, value, { path, httpOnly: true, sameSite: 'Lax', maxAge: COOKIE_SECONDS });
  }

  return new Hono()
    .use(LIST_PAGE, detectLanguage, lockDown, (c, next) => {
      c.header('X-Robots-Tag', 'noindex, nofollow');
      c.header('Cache-Control', 'no-store');
      return next();
    })
    .get(`${LIST_PAGE}/`, (c) => c.redirect(`../${encodeURIComponent(c.req.param('id'))}`, 308))
    .get(LIST_PAGE, limit.read, (c) => {
      const [id, remoteId] = [c.req.param('id'), c.req.query('gift')];
      const list = store.read(id);
      const receipts = store.reservedWith(id, receiptsInCookie(c));
      const gift = list.gifts.find((each) => each.remoteId === remoteId);
      const choice = remoteId ? choose(remoteId, gift, receipts.has(remoteId)) : null;
      return c.html(listPage(languageOf(c), list, choice, receipts));
    })
    .post(LIST_PAGE, limit.reserve, limitBody(FORM_BYTES), async (c) => {
      const id = c.req.param('id');
      const form = new URLSearchParams(await c.req.text());
      const [remoteId, step] = [form.get('gift'), form.get('step') ?? 'reserve'];
      const { data: receipt } = keySchema.safeParse(form.get('receipt'));
      if (!remoteId || !receipt) throw new ApiError('invalid_request');
      try {
        if (step === 'reserve') store.reserve(id, remoteId, receipt);
        if (step === 'free') store.free({ id, secret: receipt }, remoteId);
      } catch (error) {
        // The page explains a refusal.
        if (!(error instanceof ApiError)) throw error;
      }
      const list = store.read(id);
      const receipts = store.reservedWith(id, [...receiptsInCookie(c), receipt]);
      // Another site's form comes without the cookie, and must not replace it.
      if (c.req.header('Sec-Fetch-Site') !== 'cross-site') keepReceipts(c, id, receipts);
      const gift = list.gifts.find((each) => each.remoteId === remoteId);
      const choice = conclude(remoteId, gift, receipts.has(remoteId), step);
      return c.html(listPage(languageOf(c), list, choice, receipts));
    })
    .onError((error, c) => {
      const { code, status } = toApiError(error);
      return c.html(troublePage(languageOf(c), code === 'list_not_found' ? 'gone' : 'fault'), status);
    });
}
