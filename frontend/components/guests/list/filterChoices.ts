import type { Option } from '@/components/ui';
import { type EventDocument, MEALS, STATUSES } from '@/domain/event/schema';
import { type GuestFilters, sortedCircles } from '@/domain/guests/listing';
import type { Translate } from '@/locales';

import { groupOptions, mealOptions, statusOptions } from '../options';

export interface FilterChoice {
  key: keyof GuestFilters;
  label: string;
  options: readonly Option<GuestFilters[keyof GuestFilters]>[];
}

const circleChoice = (circles: EventDocument['circles'], t: Translate): FilterChoice => ({
  key: 'circleId',
  label: t('circles.one'),
  options: [
    { value: null, label: t('circles.none') },
    ...sortedCircles(circles, t.language).map(({ id, name }) => ({ value: id, label: name })),
  ],
});

/** The filters, each with what it can be set to. */
export const filterChoices = (
  { groups, circles }: Pick<EventDocument, 'groups' | 'circles'>,
  t: Translate,
): FilterChoice[] => [
  { key: 'status', label: t('guests.field.status'), options: statusOptions(t) },
  {
    key: 'seated',
    label: t('guests.field.seat'),
    options: [
      { value: true, label: t('common.seated') },
      { value: false, label: t('common.unseated') },
    ],
  },
  {
    key: 'groupId',
    label: t('guests.field.group'),
    options: [{ value: null, label: t('guests.noGroup') }, ...groupOptions(groups, t)],
  },
  { key: 'meal', label: t('guests.field.meal'), options: mealOptions(t) },
  ...(circles.length > 0 ? [circleChoice(circles, t)] : []),
];

/** The filters that a link asks for. Values that mean nothing are passed over. */
export const filtersIn = (params: { status?: string; meal?: string; seated?: string }): GuestFilters => ({
  status: STATUSES.find((status) => status === params.status),
  meal: MEALS.find((meal) => meal === params.meal),
  seated: params.seated === 'yes' || params.seated === 'no' ? params.seated === 'yes' : undefined,
});
