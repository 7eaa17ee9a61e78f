import { LIST_PAGE, type SharedList } from '@seating-planner/contract';
import { type Context, Hono } from 'hono';
import { languageDetector } from 'hono/language';
import { secureHeaders } from 'hono/secure-headers';

import { type Language, LANGUAGES } from '../../frontend/constants/languages';
import { ApiError, toApiError } from '../apiError';
import { limitBody } from '../bodyLimit';
import type { ListStore } from '../listStore';
import type { Limiters } from '../rateLimit';
import { digest, randomToken } from '../tokens';
import { STYLE } from './style';
import { type Choice, CHOSEN, listPage, troublePage } from './views';

const FORM_BYTES = 2_000;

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

/**
 * The guests' page: plain forms and no script, so that it works in any messaging app's browser.
 * The form that reserves carries a random receipt. A guest who taps twice, or resends after a dropped
 * connection, is known by it and is not told that someone else was faster.
 */
export function createGuestPage(store: ListStore, limit: Limiters): Hono {
  function readChoice(c: Context, id: string, list: SharedList): Choice | null {
    const { gift: remoteId, receipt } = c.req.query();
    if (!remoteId) return null;
    const gift = list.gifts.find((candidate) => candidate.remoteId === remoteId);
    if (!gift) return { remoteId, step: 'removed' };
    if (!gift.reserved) return { remoteId, step: 'ask', receipt: randomToken() };
    if (!receipt) return { remoteId, step: 'taken' };
    return { remoteId, step: store.isReservedWith(id, remoteId, receipt) ? 'won' : 'lost' };
  }

  return new Hono()
    .use(LIST_PAGE, detectLanguage, lockDown, (c, next) => {
      c.header('X-Robots-Tag', 'noindex, nofollow');
      c.header('Cache-Control', 'no-store');
      return next();
    })
    .get(LIST_PAGE, limit.read, (c) => {
      const id = c.req.param('id');
      const list = store.read(id);
      return c.html(listPage(languageOf(c), list, readChoice(c, id, list)));
    })
    .post(LIST_PAGE, limit.reserve, limitBody(FORM_BYTES), async (c) => {
      const form = new URLSearchParams(await c.req.text());
      const [gift, receipt] = [form.get('gift'), form.get('receipt')];
      if (!gift || !receipt) throw new ApiError('invalid_request');
      try {
        store.reserve(c.req.param('id'), gift, receipt);
      } catch (error) {
        // The page that follows explains a refusal.
        if (!(error instanceof ApiError)) throw error;
      }
      return c.redirect(`?${new URLSearchParams({ gift, receipt })}#${CHOSEN}`, 303);
    })
    .onError((error, c) => {
      const { code, status } = toApiError(error);
      return c.html(troublePage(languageOf(c), code === 'list_not_found' ? 'gone' : 'fault'), status);
    });
}
