import { type IconName, STATUS_LOOKS } from '@/components/ui';
import type { Guest, Meal } from '@/domain/event/schema';
import type { Translate } from '@/locales';
import type { Tone } from '@/theme';

/** A small sign after a name on a table's card. */
export interface Mark {
  icon: IconName;
  tone: Tone;
}

export const MARKS = {
  pending: STATUS_LOOKS.pending,
  plant: { icon: 'leaf', tone: 'success' },
  kids: { icon: 'happy-outline', tone: 'accent' },
  diet: { icon: 'nutrition', tone: 'danger' },
  locked: { icon: 'lock-closed', tone: 'quiet' },
  stranded: { icon: 'help-circle', tone: 'action' },
} satisfies Record<string, Mark>;

export type MarkKind = keyof typeof MARKS;

const MEAL_MARKS: Record<Meal, MarkKind | null> = {
  standard: null,
  vegetarian: 'plant',
  vegan: 'plant',
  glutenFree: 'diet',
  halal: 'diet',
  kosher: 'diet',
  kids: 'kids',
};

export function marksOf({ status, meal, locked }: Guest, isStranded: boolean): MarkKind[] {
  const marks: (MarkKind | false | null)[] = [
    status === 'pending' && 'pending',
    MEAL_MARKS[meal],
    locked && 'locked',
    isStranded && 'stranded',
  ];
  return marks.filter((mark) => typeof mark === 'string');
}

/** A guest's reply and meal in words, where they are not the usual. */
export const guestNotes = ({ status, meal }: Guest, t: Translate): string[] => [
  ...(status === 'pending' ? [t('common.status.pending')] : []),
  ...(meal === 'standard' ? [] : [t(`common.meal.${meal}`)]),
];

/** "Pending · Vegan" for one guest, and for several, "Pending: Ana and Luis · Vegan: Mei". */
export function describeMarks(guests: readonly Guest[], t: Translate): string {
  if (guests.length === 1) return guestNotes(guests[0], t).join(' · ');
  return [...new Set(guests.flatMap((guest) => guestNotes(guest, t)))]
    .map((note) => {
      const marked = guests.filter((guest) => guestNotes(guest, t).includes(note));
      if (marked.length === guests.length) return note;
      return t('autoSeat.list.marked', { note, names: t.list(marked.map((guest) => guest.firstName)) });
    })
    .join(' · ');
}
