import { byId, seatedAt } from '@/domain/event/lookup';
import type { Edit, EventDocument, Guest, Table } from '@/domain/event/schema';
import type { RoomPoint } from '@/domain/floorPlan/geometry';
import { arrangeInGrid } from '@/domain/floorPlan/gridArrange';
import { COMFORTABLE } from '@/domain/floorPlan/clearance';
import { deleteItem, placeItem } from '@/domain/floorPlan/itemEdits';
import { isTable, itemName, type PlanItem, refTo } from '@/domain/floorPlan/items';
import { swapTableNames } from '@/domain/floorPlan/tableEdits';
import { renumberTables } from '@/domain/floorPlan/tableNames';
import { furnitureLength } from '@/domain/floorPlan/units';
import { fullName } from '@/domain/guests/names';
import { deviceUnits } from '@/services/measurement';
import { confirm } from '@/stores/dialog';
import { announceEdit, editEvent } from '@/stores/editing';
import { currentT } from '@/stores/preferences';
import { showToast } from '@/stores/toast';

type Step = 'move' | 'turn' | 'resize' | 'change' | 'duplicate' | 'delete';

const NUDGES = [5, 10, 20, 50];
const VISIBLE_NUDGE = 3;

/** One undo step, named after the item. Returns whether anything changed. */
export function editItem(item: PlanItem, step: Step, edit: Edit): boolean {
  const t = currentT();
  return editEvent(item.eventId, t(`roomPlan.step.${step}`, { name: itemName(item, t) }), edit) === 'changed';
}

/** Moves an item by `steps` of the least length that shows at this scale. */
export function nudge(item: PlanItem, steps: RoomPoint, scale: number): void {
  const length = NUDGES.find((candidate) => candidate * scale >= VISIBLE_NUDGE) ?? NUDGES[NUDGES.length - 1];
  const to = { x: item.x + steps.x * length, y: item.y + steps.y * length };
  editItem(item, 'move', (doc) => placeItem(doc, refTo(item), to));
}

const namesOf = (guests: readonly Guest[]): string => currentT().list(guests.map(fullName));

/** A sentence on the locks that a change to these guests overrides, if any. */
function lockWarning(table: Table, guests: readonly Guest[]): string | null {
  const t = currentT();
  if (table.locked) return t('roomPlan.lockedTable');
  const locked = guests.filter((guest) => guest.locked);
  return locked.length > 0 ? t('roomPlan.lockedGuests', { names: namesOf(locked) }) : null;
}

/** Asks first when guests would lose their seats or the table is locked. */
export async function removeItem(doc: EventDocument, item: PlanItem): Promise<void> {
  const t = currentT();
  const name = itemName(item, t);
  const guests = isTable(item) ? seatedAt(doc, item.id) : [];
  const message = [
    guests.length > 0 && t('roomPlan.remove.guests', { count: guests.length }),
    isTable(item) && lockWarning(item, guests),
  ]
    .filter(Boolean)
    .join(' ');
  const question = {
    title: t('roomPlan.remove.title', { name }),
    message,
    label: t('common.delete'),
    destructive: true,
  };
  if (message && !(await confirm(question))) return;
  if (editItem(item, 'delete', (current) => deleteItem(current, refTo(item))))
    announceEdit(item.eventId, t('roomPlan.remove.done', { name }));
}

/** Two tables change names, and nobody moves. Returns whether they did. */
export function swapNames(doc: EventDocument, tableAId: string, tableBId: string): boolean {
  const t = currentT();
  const names = t.list([tableAId, tableBId].flatMap((id) => byId(doc.tables).get(id)?.name ?? []));
  const label = t('seating.step.swap', { names });
  const isDone =
    editEvent(doc.event.id, label, (now) => swapTableNames(now, tableAId, tableBId)) === 'changed';
  if (isDone) announceEdit(doc.event.id, t('roomPlan.swap.namesDone', { names }));
  return isDone;
}

/** Arranges the tables, and says how well the room holds them. */
export function arrangeTables(doc: EventDocument): void {
  const t = currentT();
  const { doc: arranged, spacing, outside } = arrangeInGrid(doc, t.language);
  const isChanged = editEvent(doc.event.id, t('roomPlan.arrange.label'), () => arranged) === 'changed';
  const gap = furnitureLength(spacing.tables, deviceUnits(), t);
  const warning =
    outside > 0
      ? t('roomPlan.arrange.tooSmall', { count: outside })
      : spacing !== COMFORTABLE && t('roomPlan.arrange.tight', { gap });
  if (isChanged)
    announceEdit(
      doc.event.id,
      warning || t('roomPlan.arrange.done', { gap }),
      warning ? 'warning' : 'success',
    );
  else showToast(warning || t('roomPlan.arrange.nothing'), { tone: warning ? 'warning' : undefined });
}

export function renumber(eventId: string): void {
  const t = currentT();
  if (editEvent(eventId, t('roomPlan.renumber.label'), (doc) => renumberTables(doc, t)) === 'changed')
    announceEdit(eventId, t('roomPlan.renumber.done'));
  else showToast(t('roomPlan.renumber.nothing'));
}
