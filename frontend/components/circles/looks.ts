import type { IconName } from '@/components/ui';
import { reservedTables } from '@/domain/circles/reservations';
import { guestsByCircle } from '@/domain/event/lookup';
import type { Circle, EventDocument } from '@/domain/event/schema';
import { tableNames } from '@/domain/event/naming';
import type { Translate } from '@/locales';

export const CIRCLE_ICON = 'color-filter-outline';

export const circleIcon = ({ mix }: Pick<Circle, 'mix'>): IconName => (mix ? 'shuffle' : CIRCLE_ICON);

/** "12 guests · Seat together", or the tables that are reserved for it. */
export function describeCircle(doc: EventDocument, circle: Circle, t: Translate): string {
  const tables = reservedTables(doc.tables).get(circle.id);
  return [
    t('common.guests', { count: guestsByCircle(doc.guests).get(circle.id)?.length ?? 0 }),
    tables
      ? t('circles.reserve.at', { tables: tableNames(tables, t) })
      : t(circle.mix ? 'circles.mix' : 'circles.together'),
  ].join(' · ');
}
