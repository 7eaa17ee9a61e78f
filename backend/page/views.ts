import { formatPrice, isWebLink, type SharedGift, type SharedList } from '@seating-planner/contract';
import { html, raw } from 'hono/html';

import type { Language } from '../../frontend/constants/languages';
import { MESSAGES, type Messages } from './messages';
import { STYLE } from './style';

type Html = ReturnType<typeof html>;

/** The gift that the guest chose, and how far they have got with it. */
export type Choice =
  | { remoteId: string; step: 'ask'; receipt: string }
  | { remoteId: string; step: 'won' | 'lost' | 'taken' | 'removed' };

/** The chosen gift's anchor, so that a long list opens where the guest was. */
export const CHOSEN = 'chosen';

// Outside the templates, where the formatter would change the text that the security policy hashes.
const STYLE_ELEMENT = raw(`<style>${STYLE}</style>`);

const layout = (language: Language, title: string, content: Html): Html =>
  html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${STYLE_ELEMENT}
      </head>
      <body>
        <main>${content}</main>
      </body>
    </html>`;

function link(url: string): Html {
  // The parsed host is where the link really leads, whatever its text pretends.
  const host = isWebLink(url) && URL.parse(url)?.hostname;
  if (!host) return html`<p class="quiet">${url}</p>`;
  return html`<a href="${url}" target="_blank" rel="noopener noreferrer nofollow">${host}</a>`;
}

function action(gift: SharedGift, headingId: string, choice: Choice | null, say: Messages): Html {
  const giftField = html`<input type="hidden" name="gift" value="${gift.remoteId}" />`;
  if (choice?.step === 'ask') {
    return html`<form method="post" action="?#${CHOSEN}">
      <p class="notice" id="question">${say.ask}</p>
      ${giftField}
      <input type="hidden" name="receipt" value="${choice.receipt}" />
      <button aria-describedby="${headingId} question">${say.confirm}</button>
      <a class="second" href="?#${headingId}">${say.cancel}</a>
    </form>`;
  }
  if (gift.reserved) {
    return html`<p class="pill">${say.reserved}</p>
      ${choice && html`<p class="notice ${choice.step}" role="status">${say[choice.step]}</p>`}`;
  }
  return html`<form action="#${CHOSEN}">
    ${giftField}
    <button aria-describedby="${headingId}">${say.reserve}</button>
  </form>`;
}

export function listPage(language: Language, list: SharedList, choice: Choice | null): Html {
  const say = MESSAGES[language];
  const cards = list.gifts.map((gift, index) => {
    const own = choice?.remoteId === gift.remoteId ? choice : null;
    const headingId = `gift-${index + 1}`;
    return html`<li ${own && html`id="${CHOSEN}"`}>
      <header>
        <h2 id="${headingId}" dir="auto">${gift.title}</h2>
        ${gift.price !== null && html`<p class="price">${formatPrice(gift.price, language)}</p>`}
      </header>
      ${gift.note && html`<p class="quiet note" dir="auto">${gift.note}</p>`} ${gift.url && link(gift.url)}
      ${action(gift, headingId, own, say)}
    </li>`;
  });
  return layout(
    language,
    `${list.title} · ${say.giftList}`,
    html`<p class="label">${say.giftList}</p>
      <h1 dir="auto">${list.title}</h1>
      <p class="quiet">${cards.length > 0 ? say.intro : say.empty}</p>
      ${choice?.step === 'removed' && html`<p class="notice removed" role="status">${say.removed}</p>`}
      <ul>
        ${cards}
      </ul>`,
  );
}

export function troublePage(language: Language, trouble: 'gone' | 'fault'): Html {
  const say = MESSAGES[language];
  const title = say[`${trouble}Title`];
  return layout(
    language,
    title,
    html`<h1>${title}</h1>
      <p class="quiet">${say[`${trouble}Message`]}</p>`,
  );
}
