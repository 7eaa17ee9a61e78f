import type { Option } from '@/components/ui';
import { cachedBy } from '@/domain/event/lookup';
import { type Group, type Meal, MEALS, type Status, STATUSES } from '@/domain/event/schema';
import { sortedGroups } from '@/domain/guests/listing';
import type { Translate } from '@/locales';

export const statusOptions = cachedBy((t: Translate): Option<Status>[] =>
  STATUSES.map((value) => ({ value, label: t(`common.status.${value}`) })),
);

export const mealOptions = cachedBy((t: Translate): Option<Meal>[] =>
  MEALS.map((value) => ({ value, label: t(`common.meal.${value}`) })),
);

export const groupOptions = (groups: readonly Group[], t: Translate): Option<string>[] =>
  sortedGroups(groups, t.language).map(({ id, name }) => ({ value: id, label: name }));
