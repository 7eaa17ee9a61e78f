import { formatPrice, isWebLink, type SharedGift, type SharedList } from '@seating-planner/contract';
import { html, raw } from 'hono/html';

import type { Language } from '../../frontend/constants/languages';
import { MESSAGES, type Messages } from './messages';
import { STYLE } from './style';

type Html = ReturnType<typeof html>;

/** The gift that the guest chose, and how far they have got with it. */
export type Choice =
  | { remoteId: string; step: 'ask'; receipt: string }
  | { remoteId: string; step: 'askBack' | 'won' | 'freed' | 'lost' | 'taken' | 'removed' };

/** The receipts of the gifts that this guest has reserved, by the gift's id. */
export type Receipts = ReadonlyMap<string, string>;

/** The chosen gift's anchor, so that a long list opens where the guest was. */
const CHOSEN = 'chosen';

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

function action(
  gift: SharedGift,
  headingId: string,
  choice: Choice | null,
  ownReceipt: string | undefined,
  say: Messages,
): Html {
  const giftField = html`<input type="hidden" name="gift" value="${gift.remoteId}" />`;
  // A receipt travels in a form's body and never in an address, which a guest may forward.
  const post = (step: string, receipt: string, content: Html): Html =>
    html`<form method="post" action="?#${CHOSEN}">
      ${giftField}
      <input type="hidden" name="receipt" value="${receipt}" />
      <input type="hidden" name="step" value="${step}" />
      ${content}
    </form>`;
  const question = (text: string, answer: string): Html =>
    html`<p class="notice" id="question">${text}</p>
      <button aria-describedby="${headingId} question">${answer}</button>
      <a class="second" href="?#${headingId}">${say.cancel}</a>`;

  if (choice?.step === 'ask') return post('reserve', choice.receipt, question(say.ask, say.confirm));
  if (choice?.step === 'askBack' && ownReceipt)
    return post('free', ownReceipt, question(say.askBack, say.confirmBack));
  const notice = choice && html`<p class="notice ${choice.step}" role="status">${say[choice.step]}</p>`;
  if (!gift.reserved) {
    return html`${notice}
      <form action="#${CHOSEN}">
        ${giftField}
        <button aria-describedby="${headingId}">${say.reserve}</button>
      </form>`;
  }
  const takeBack = html`<button class="second" aria-describedby="${headingId}">${say.takeBack}</button>`;
  return html`<p class="pill">${say.reserved}</p>
    ${notice ?? (ownReceipt && html`<p class="notice">${say.yours}</p>`)}
    ${ownReceipt && post('askBack', ownReceipt, takeBack)}`;
}

export function listPage(
  language: Language,
  list: SharedList,
  choice: Choice | null,
  receipts: Receipts,
): Html {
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
      ${action(gift, headingId, own, receipts.get(gift.remoteId), say)}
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
      </ul>
      ${choice && html`<div class="shield"></div>`}`,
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
