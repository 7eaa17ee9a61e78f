import { createContext, useContext } from 'react';

import type { EventDocument } from '@/domain/event/schema';

/** Its value never changes for an event, so that buttons and rows can edit without rendering on each change. */
export const EventIdContext = createContext('');

/** Each screen provides its own, and holds it still while another screen covers it. */
export const EventContext = createContext<EventDocument | null>(null);

export const useEventId = (): string => useContext(EventIdContext);

/** The event that this screen is about. */
export function useEvent(): EventDocument {
  const doc = useContext(EventContext);
  if (!doc) throw new Error('useEvent needs a screen under /event/[id]');
  return doc;
}
