import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { OverlayProvider } from "@/design-system";
import { ExternalAppToasts } from "@/dev/preview/external-app-toasts";
import { LockScreen } from "@/dev/preview/lock-screen";
import { usePhoneField } from "@/dev/preview/SimulatorContext";

/** Draws what the phone's OS would show over the app. */
export function SystemLayer({ children }: PropsWithChildren) {
  const isForeground = usePhoneField("isForeground");

  return (
    <OverlayProvider>
      <View collapsable={false} aria-hidden={!isForeground} style={styles.app}>
        {children}
      </View>
      {!isForeground && <LockScreen />}
      <ExternalAppToasts />
    </OverlayProvider>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
