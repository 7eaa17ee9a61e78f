import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { eventIdIn } from '@/constants/routes';
import { EventContext, EventIdContext, useEventId } from '@/hooks/useEvent';
import { useHeldWhileCovered } from '@/hooks/useHeldWhileCovered';
import { useLibrary } from '@/stores/library';

import { AppStack } from './AppStack';
import { NotFound } from './NotFound';

/** The screens of the event that the address names. */
export function EventStack(): ReactElement {
  const id = eventIdIn(useLocalSearchParams<{ id: string }>().id ?? '');
  if (!useLibrary((state) => state.events.has(id))) return <NotFound what="event" />;
  return (
    <EventIdContext.Provider value={id}>
      <AppStack Provider={EventProvider} />
    </EventIdContext.Provider>
  );
}

function EventProvider({ children }: { children: ReactNode }): ReactElement {
  const id = useEventId();
  const doc = useHeldWhileCovered((state) => state.events.get(id)?.doc);
  return <EventContext.Provider value={doc ?? null}>{children}</EventContext.Provider>;
}
