import { byId, seatedAt } from '@/domain/event/lookup';
import type { EventDocument, Table } from '@/domain/event/schema';
import { bodyOf, isTable, type PlanItem } from '@/domain/floorPlan/items';
import { sizeText } from '@/domain/floorPlan/units';
import type { Translate } from '@/locales';
import { deviceUnits } from '@/services/measurement';

import type { Marks } from './usePlanMarks';

function reservation({ name, reservedFor }: Table, doc: EventDocument, t: Translate): string | undefined {
  const circle = byId(doc.circles).get(reservedFor ?? '');
  if (circle?.name === name) return t('circles.reserve.reserved');
  return circle && t('roomPlan.reservedFor', { name: circle.name });
}

/** In words, what the plan shows of an item: how full or how large it is, its turn and its marks. */
export function describeItem(item: PlanItem, doc: EventDocument, marks: Marks, t: Translate): string {
  const misplacement = marks.misplaced?.get(item);
  return [
    isTable(item)
      ? `${seatedAt(doc, item.id).length}/${t('common.seats', { count: item.seats })}`
      : sizeText(bodyOf(item), deviceUnits(), t),
    isTable(item) && reservation(item, doc, t),
    item.rotation !== 0 && `${item.rotation}°`,
    misplacement && t(`roomPlan.mark.${misplacement}`),
    isTable(item) && marks.issueTableIds?.has(item.id) && t('roomPlan.mark.issue'),
    isTable(item) && item.locked && t('common.locked'),
    item.pinned && t('roomPlan.mark.pin'),
  ]
    .filter(Boolean)
    .join(' · ');
}
