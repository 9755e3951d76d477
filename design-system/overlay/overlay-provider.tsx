import {
  createContext,
  type ReactNode,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { ToastProvider } from "@/design-system/overlay/toast-provider";

interface Layer {
  /** False during the exit animation, when the layer is drawn but accepts no input. */
  isActive: boolean;
  children: ReactNode;
}

interface OverlayHost {
  setLayer: (id: string, layer: Layer) => void;
  removeLayer: (id: string) => void;
}

const OverlayContext = createContext<OverlayHost | null>(null);

/** Draws sheets above `children`, and toasts above both, within its own bounds. */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<ReadonlyMap<string, Layer>>(new Map());
  const host = useMemo<OverlayHost>(
    () => ({
      setLayer: (id, layer) =>
        setLayers((current) => new Map(current).set(id, layer)),
      removeLayer: (id) =>
        setLayers(
          (current) => new Map([...current].filter(([key]) => key !== id)),
        ),
    }),
    [],
  );

  const entries = [...layers];
  const topLayerId = entries.filter(([, layer]) => layer.isActive).at(-1)?.[0];

  return (
    <ToastProvider>
      <OverlayContext value={host}>
        {/* `collapsable` keeps a change of `aria-hidden` from re-parenting the native views. */}
        <View
          collapsable={false}
          aria-hidden={topLayerId !== undefined}
          style={styles.content}
        >
          {children}
        </View>
        {entries.map(([id, layer]) => (
          <View
            key={id}
            collapsable={false}
            aria-hidden={id !== topLayerId}
            style={StyleSheet.absoluteFill}
          >
            {/* The parent still absorbs touches, so a double tap cannot reach the screen below. */}
            <View
              collapsable={false}
              style={[styles.content, !layer.isActive && styles.inactive]}
            >
              {layer.children}
            </View>
          </View>
        ))}
      </OverlayContext>
    </ToastProvider>
  );
}

/** Renders `children` in the OverlayProvider, so they receive its contexts, not the caller's. */
export function OverlayPortal({ isActive, children }: Layer) {
  const id = useId();
  const host = useOverlayHost();

  useLayoutEffect(() => {
    host.setLayer(id, { isActive, children });
  }, [host, id, isActive, children]);

  useLayoutEffect(() => () => host.removeLayer(id), [host, id]);

  return null;
}

function useOverlayHost(): OverlayHost {
  const host = useContext(OverlayContext);
  if (!host)
    throw new Error("OverlayPortal requires an OverlayProvider ancestor");
  return host;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  inactive: { pointerEvents: "none" },
});
