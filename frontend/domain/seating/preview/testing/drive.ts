import * as fc from 'fast-check';

import { translator } from '@/locales';

import { arbitraryEvent } from '../../../checks/testing/arbitraryEvent';
import { finish } from '../../solver/solve';
import { amend, startDraft } from '../draft';
import { firstReview, revisedReview } from '../runs';

export const t = translator('en');

export const preview = (doc, options = {}) =>
  finish(
    firstReview(
      startDraft(doc, { mode: 'fewestChanges', tableIds: null, regroupId: null, ...options }),
      'en',
    ),
  );

export const redraft = (review, draft) => finish(revisedReview(review, draft, 'en'));

export const take = (review, remedy) => redraft(review, amend(review.draft, remedy, t));

export const rowsOf = (review) => review.sections.flatMap(([, rows]) => rows);

export const guestIn = (doc, id) => doc.guests.find((guest) => guest.id === id);

export const sittingAt = (doc, table) => doc.guests.filter((guest) => guest.tableId === table.id);

export const areSeparated = (doc, a, b) =>
  doc.separations.some(
    ({ guestAId, guestBId }) => `${[guestAId, guestBId].sort()}` === `${[a.id, b.id].sort()}`,
  );

/** The preview of a random event, in a random mode and scope. */
export const arbitraryReview = fc
  .record({
    doc: arbitraryEvent,
    mode: fc.constantFrom('fewestChanges', 'fillEmpty', 'startOver'),
    scope: fc.option(fc.subarray(['t1', 't2', 't3', 't4', 't5'], { minLength: 1 }), { freq: 2 }),
  })
  .map(({ doc, mode, scope }) => preview(doc, { mode, tableIds: scope }));
