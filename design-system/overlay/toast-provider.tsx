import {
  createContext,
  type ReactNode,
  useContext,
  useMemo,
  useRef,
  useState,
} from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Toast, type ToastOptions } from "@/design-system/overlay/toast";
import { Spacing } from "@/design-system/tokens";

interface ToastApi {
  showToast: (options: ToastOptions) => void;
}
type ToastEntry = ToastOptions & { id: number };

const MAX_TOAST_COUNT = 2;
const ToastContext = createContext<ToastApi | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const [toasts, setToasts] = useState<ToastEntry[]>([]);
  const nextIdRef = useRef(0);

  const api = useMemo<ToastApi>(
    () => ({
      showToast: (options) => {
        const toast = { ...options, id: nextIdRef.current++ };
        setToasts((current) => addToast(current, toast));
      },
    }),
    [],
  );

  function removeToast(id: number) {
    setToasts((current) => current.filter((toast) => toast.id !== id));
  }

  return (
    <ToastContext value={api}>
      <View style={styles.container}>
        {children}
        <View
          collapsable={false}
          style={[styles.toasts, { top: insets.top + Spacing.xs }]}
        >
          {toasts.map(({ id, ...options }) => (
            <Toast key={id} {...options} onDismiss={() => removeToast(id)} />
          ))}
        </View>
      </View>
    </ToastContext>
  );
}

/** The result is stable across renders. */
export function useToast(): ToastApi {
  const api = useContext(ToastContext);
  if (!api) throw new Error("useToast requires an OverlayProvider ancestor");
  return api;
}

/** Newest first. `toast` replaces an entry with the same text. */
function addToast(toasts: ToastEntry[], toast: ToastEntry): ToastEntry[] {
  const otherToasts = toasts.filter(
    ({ title, body }) => title !== toast.title || body !== toast.body,
  );
  return [toast, ...otherToasts].slice(0, MAX_TOAST_COUNT);
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  toasts: {
    position: "absolute",
    left: Spacing.gap,
    right: Spacing.gap,
    gap: Spacing.s,
    pointerEvents: "box-none",
  },
});
