import type { EventDocument } from '../event/schema';

/** Up to this many guests, everyone knows everyone. */
const FAMILY_DINNER = 20;

/** Whether screens offer circles and wishes unasked: to a large event, or one that already has some. */
export const offersCircles = (doc: EventDocument): boolean =>
  doc.guests.length > FAMILY_DINNER || doc.circles.length > 0 || doc.wishes.length > 0;
