import { LinearGradient } from "expo-linear-gradient";
import { type ReactNode, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import type { CarMapProps } from "@/components/locate/car-map";
import { Colors, Spacing, useSafeAreaPadding } from "@/design-system";

interface LocateLayoutProps {
  renderMap: (
    insets: Pick<CarMapProps, "topInset" | "bottomInset">,
  ) => ReactNode;
  /** False covers the map, which must stay mounted to load its tiles. */
  isMapVisible: boolean;
  header: ReactNode;
  /** Shown between the header and the cards while the map is covered. */
  placeholder: ReactNode;
  /** The cards. They scroll if they do not fit. */
  children: ReactNode;
}

/** Also keeps the insets smaller than the map, which could not otherwise fit its markers. */
const MIN_VIEWPORT_HEIGHT = 96;

// The map fades at both ends, so that its labels do not clutter the header and the cards.
const TRANSLUCENT_BACKGROUND = `${Colors.background}B3`;

export function LocateLayout({
  renderMap,
  isMapVisible,
  header,
  placeholder,
  children,
}: LocateLayoutProps) {
  const padding = useSafeAreaPadding();
  const [topInset, setTopInset] = useState(0);
  const [bottomInset, setBottomInset] = useState(0);

  return (
    <View style={styles.screen}>
      <View
        aria-hidden={!isMapVisible}
        collapsable={false}
        style={StyleSheet.absoluteFill}
      >
        {renderMap({ topInset, bottomInset })}
      </View>
      <LinearGradient
        colors={[TRANSLUCENT_BACKGROUND, Colors.backgroundClear]}
        style={[styles.fade, { top: 0, height: topInset + Spacing.xxl }]}
      />
      <LinearGradient
        colors={[Colors.backgroundClear, Colors.background]}
        locations={[0, 0.25]}
        style={[styles.fade, { bottom: 0, height: bottomInset }]}
      />
      {!isMapVisible && (
        <View style={[StyleSheet.absoluteFill, styles.cover]} />
      )}
      <View
        onLayout={({ nativeEvent }) => setTopInset(nativeEvent.layout.height)}
        style={[styles.header, { paddingTop: padding.top }]}
      >
        {header}
      </View>
      <View style={styles.viewport}>{!isMapVisible && placeholder}</View>
      <ScrollView
        alwaysBounceVertical={false}
        indicatorStyle="white"
        onLayout={({ nativeEvent }) =>
          setBottomInset(nativeEvent.layout.height)
        }
        style={styles.cards}
        contentContainerStyle={styles.cardsContent}
      >
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Colors.background },
  fade: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  cover: { backgroundColor: Colors.background },
  header: { paddingHorizontal: Spacing.gutter },
  viewport: {
    flex: 1,
    minHeight: MIN_VIEWPORT_HEIGHT,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: Spacing.s,
    pointerEvents: "none",
  },
  cards: { flexGrow: 0 },
  cardsContent: {
    gap: Spacing.gap,
    paddingHorizontal: Spacing.gap,
    paddingBottom: Spacing.gap,
  },
});
