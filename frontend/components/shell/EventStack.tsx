import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';

import { EventContext, EventIdContext, useEventId } from '@/hooks/useEvent';
import { useScreenFocus } from '@/hooks/useScreenFocus';
import { getEvent, useLibrary } from '@/stores/library';

import { AppStack } from './AppStack';
import { NotFound } from './NotFound';

/** The screens of the event that the address names. */
export function EventStack(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  if (!useLibrary((state) => state.events.has(id))) return <NotFound what="event" />;
  return (
    <EventIdContext.Provider value={id}>
      <AppStack Provider={EventProvider} />
    </EventIdContext.Provider>
  );
}

/** A covered screen keeps the event as it last showed it, so that an edit draws one screen only. */
function EventProvider({ children }: { children: ReactNode }): ReactElement {
  const id = useEventId();
  const isFocused = useScreenFocus();
  const live = useLibrary((state) => (isFocused ? state.events.get(id)?.doc : undefined));
  const [shown, setShown] = useState(() => getEvent(id));
  if (live && live !== shown) setShown(live);
  return <EventContext.Provider value={live ?? shown ?? null}>{children}</EventContext.Provider>;
}
