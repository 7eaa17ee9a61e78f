import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

// Sheets and dialogs are plain views over the screen, not native modals: iOS refuses to present a
// modal, the share dialog or the file picker while another modal is open or closing.

type SetLayer = (id: string, content: ReactNode) => void;

const HostContext = createContext<SetLayer>(() => {
  throw new Error('An Overlay needs an OverlayHost above it');
});

/** Draws the overlays of its children above them, the newest on top. Only the top one can be reached. */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [layers, setLayers] = useState<ReadonlyMap<string, ReactNode>>(new Map());
  const setLayer = useCallback<SetLayer>((id, content) => {
    setLayers((current) => {
      const next = new Map(current);
      if (content === null) next.delete(id);
      else next.set(id, content);
      return next;
    });
  }, []);

  return (
    <HostContext.Provider value={setLayer}>
      <View style={styles.base} {...coveredProps(layers.size > 0)}>
        {children}
      </View>
      {[...layers].map(([id, content], index) => (
        <View key={id} style={StyleSheet.absoluteFill} {...coveredProps(index < layers.size - 1)}>
          {content}
        </View>
      ))}
    </HostContext.Provider>
  );
}

/** Shows its children in the nearest host. They see the host's contexts, not those in between. */
export function Overlay({ children }: { children: ReactElement }): null {
  const setLayer = useContext(HostContext);
  const id = useId();
  useLayoutEffect(() => setLayer(id, children), [setLayer, id, children]);
  useLayoutEffect(() => () => setLayer(id, null), [setLayer, id]);
  return null;
}

/** `inert` keeps the web's keyboard out. A view that is never flattened is not rebuilt when these change. */
const coveredProps = (isCovered: boolean): object => ({
  'aria-hidden': isCovered || undefined,
  inert: isCovered || undefined,
  collapsable: false,
});

const styles = StyleSheet.create({ base: { flex: 1 } });
