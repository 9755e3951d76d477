import { type ReactNode, type Ref, useState } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from "react-native-keyboard-controller";
import { useSafeAreaPadding } from "@/design-system/hooks/useSafeAreaPadding";
import { Colors, Spacing } from "@/design-system/tokens";

interface ScreenProps {
  /** Pinned above the content. */
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Scrolls the content and keeps the focused field visible. */
  scroll?: boolean;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  /** Omits the bottom inset, which the tab bar already covers. */
  aboveTabBar?: boolean;
  /** Overrides the content's gutter, gap and bottom padding. */
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Space below the cursor for the rest of the focused field and its error. */
const FOCUSED_FIELD_MARGIN = 64;

export function Screen({
  header,
  footer,
  scroll,
  scrollRef,
  aboveTabBar,
  contentStyle,
  children,
}: ScreenProps) {
  const padding = useSafeAreaPadding();
  const [footerHeight, setFooterHeight] = useState(0);

  const paddingBottom = aboveTabBar ? Spacing.section : padding.bottom;
  // The keyboard covers the bottom inset, so that part of the footer stays behind it.
  const keyboardOverlap = paddingBottom - Spacing.gap;
  const visibleFooterHeight = footer ? footerHeight - keyboardOverlap : 0;
  const contentStyles = [
    styles.content,
    !footer && { paddingBottom },
    contentStyle,
  ];

  return (
    <View style={[styles.screen, { paddingTop: padding.top }]}>
      {header && <View style={styles.header}>{header}</View>}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={visibleFooterHeight + FOCUSED_FIELD_MARGIN}
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          indicatorStyle="white"
          style={styles.fill}
          contentContainerStyle={contentStyles}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, contentStyles]}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView
          offset={{ opened: keyboardOverlap }}
          onLayout={({ nativeEvent }) =>
            setFooterHeight(nativeEvent.layout.height)
          }
          style={[styles.footer, { paddingBottom }]}
        >
          {footer}
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: Colors.background },
  fill: { flex: 1 },
  header: { paddingHorizontal: Spacing.gutter, paddingBottom: Spacing.section },
  content: { flexGrow: 1, gap: Spacing.gap, paddingHorizontal: Spacing.gutter },
  footer: {
    gap: Spacing.gap,
    paddingTop: Spacing.m,
    paddingHorizontal: Spacing.gutter,
    backgroundColor: Colors.background,
  },
});
