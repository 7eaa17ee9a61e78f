import * as fc from 'fast-check';

import { translator } from '@/locales';

import { arbitraryEvent } from '../../../checks/testing/arbitraryEvent';
import { finish } from '../../../work';
import { describeCause } from '../../remedies';
import { describeFinding } from '../../rules';
import { choose } from '../choices';
import { causeOfConcern, concernsOf, remediesForConcern } from '../concerns';
import { partyRows } from '../diff';
import { firstPreview } from '../runs';

export const t = translator('en');

export const previewOf = (doc, options = {}) =>
  finish(firstPreview(doc, { mode: 'fewestChanges', tableIds: null, regroupId: null, ...options }));

export const make = (preview, choice) => finish(choose(preview, choice));

export const place = (preview, guestIds, tableId) => make(preview, { kind: 'place', guestIds, tableId });

export const take = (preview, remedy) => make(preview, { kind: 'remedy', remedy });

export const remediesOf = (preview, concern = concernsOf(preview)[0], translate = t) =>
  finish(remediesForConcern(preview, concern, translate));

/** Each issue's title, cause and remedies, as the screen words them. */
export const cardsOf = (preview, translate = t) =>
  concernsOf(preview)
    .filter((concern) => !concern.isAdvice)
    .map((concern) => {
      const cause = causeOfConcern(preview, concern);
      return [
        concern.isShortage
          ? `${concern.guests.length} out`
          : describeFinding(concern.findings[0], preview.after, translate),
        cause && describeCause(cause, preview.after, translate),
        ...remediesOf(preview, concern, translate).map((remedy) => remedy.label),
      ];
    });

export const rowsOf = (preview) => partyRows(preview, preview.after.guests);

export const guestIn = (doc, id) => doc.guests.find((guest) => guest.id === id);

export const sittingAt = (doc, table) => doc.guests.filter((guest) => guest.tableId === table.id);

export const at = (tableId, guests) => guests.map((guest, seatIndex) => ({ tableId, seatIndex, ...guest }));

/** The ids of those who have another table, or gain or lose one, from one plan to the next. */
export const reseated = (earlier, later) =>
  later.guests.filter(({ id, tableId }) => guestIn(earlier, id).tableId !== tableId).map(({ id }) => id);

export const areSeparated = (doc, a, b) =>
  doc.separations.some(
    ({ guestAId, guestBId }) => `${[guestAId, guestBId].sort()}` === `${[a.id, b.id].sort()}`,
  );

/** The preview of a random event, in a random mode and scope. */
export const arbitraryPreview = fc
  .record({
    doc: arbitraryEvent,
    mode: fc.constantFrom('fewestChanges', 'fillEmpty', 'startOver'),
    scope: fc.option(fc.subarray(['t1', 't2', 't3', 't4', 't5'], { minLength: 1 }), { freq: 2 }),
  })
  .map(({ doc, mode, scope }) => previewOf(doc, { mode, tableIds: scope }));
