import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { byId } from '@/domain/event/lookup';
import { listGuests, narrow } from '@/domain/guests/listing';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { filtersIn } from './filterChoices';
import type { ListView } from './ListControls';

/** The list's search, sort and filters. They give way to a new guest whom they would hide. */
export function useListView(): [ListView, (view: ListView) => void] {
  const { language } = useT();
  const doc = useEvent();
  const params = useLocalSearchParams<{ status?: string; meal?: string; seated?: string }>();
  const [view, setView] = useState<ListView>(() => ({ query: '', sort: 'name', filters: filtersIn(params) }));
  const [known, setKnown] = useState(doc.guests);
  const { groupId, circleId } = view.filters;

  if (known !== doc.guests) {
    setKnown(doc.guests);
    const hasGrown = doc.guests.length > known.length;
    const newcomers = hasGrown
      ? listGuests(doc, view.sort, language).filter(({ key }) => !byId(known).has(key))
      : [];
    if (narrow(newcomers, view.query, view.filters).length < newcomers.length)
      setView({ ...view, query: '', filters: {} });
  } else if (groupId && !byId(doc.groups).has(groupId)) {
    setView({ ...view, filters: { ...view.filters, groupId: undefined } });
  } else if (circleId && !byId(doc.circles).has(circleId)) {
    setView({ ...view, filters: { ...view.filters, circleId: undefined } });
  }
  return [view, setView];
}
