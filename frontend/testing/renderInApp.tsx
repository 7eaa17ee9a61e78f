import { render } from '@testing-library/react-native';

import { Dialog } from '@/components/ui/Dialog';
import { OverlayHost } from '@/components/ui/Overlay';
import { Toast } from '@/components/ui/Toast';
import { EventContext, EventIdContext } from '@/hooks/useEvent';
import { putEvent } from '@/stores/editing';
import { useLibrary } from '@/stores/library';

/** Renders a component as a screen of `doc` would, with sheets, the dialog and the toast. */
export function renderInApp(element, doc?) {
  if (doc) putEvent(doc);
  const id = doc?.event.id ?? '';
  function App({ children }) {
    return (
      <EventIdContext.Provider value={id}>
        <EventContext.Provider value={useLibrary((state) => state.events.get(id)?.doc ?? null)}>
          <OverlayHost>
            {children}
            <Toast />
            <Dialog />
          </OverlayHost>
        </EventContext.Provider>
      </EventIdContext.Provider>
    );
  }
  return render(element, { wrapper: App });
}
