import { type ReactNode, useEffect, useState } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { IconTile } from "@/design-system/atoms/icon-tile";
import { Text } from "@/design-system/atoms/text";
import { useAnnouncement } from "@/design-system/hooks/useAnnouncement";
import { useHardwareBack } from "@/design-system/hooks/useHardwareBack";
import { useSafeAreaPadding } from "@/design-system/hooks/useSafeAreaPadding";
import { useTimeout } from "@/design-system/hooks/useTimeout";
import { useSheetMotion } from "@/design-system/overlay/useSheetMotion";
import {
  Colors,
  Durations,
  type IconName,
  Radius,
  Spacing,
  type Tone,
} from "@/design-system/tokens";

export interface SheetProps {
  visible: boolean;
  title: string;
  body?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called on a scrim tap, a drag, Android back and VoiceOver escape. Omit it for a blocking sheet. */
  onClose?: () => void;
  children?: ReactNode;
}

export function SheetPanel({
  visible,
  title,
  body,
  icon,
  tone,
  onClose,
  children,
}: SheetProps) {
  const padding = useSafeAreaPadding();
  const motion = useSheetMotion(visible, onClose);
  // A blocking sheet also consumes the press, so that it cannot pop the screen below.
  useHardwareBack(() => {
    onClose?.();
    return true;
  }, visible);
  useAnnouncement(title);

  const [isEntering, setIsEntering] = useState(true);
  const entryTimeout = useTimeout(() => setIsEntering(false));
  useEffect(() => entryTimeout.startTimer(Durations.sheetMs), [entryTimeout]);

  // `height` is a translation: it is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const bottomSpacerStyle = useAnimatedStyle(() => ({
    height: Math.max(padding.bottom, Spacing.gutter - keyboardOffset.get()),
  }));

  return (
    <View style={[styles.container, { paddingTop: padding.top }]}>
      <Animated.View
        aria-hidden
        style={[StyleSheet.absoluteFill, motion.scrimStyle]}
      >
        <Pressable
          testID="sheet-scrim"
          tabIndex={-1}
          onPress={() => onClose?.()}
          style={styles.scrim}
        />
      </Animated.View>
      <Animated.View
        role="dialog"
        aria-label={title}
        onAccessibilityEscape={onClose}
        onLayout={motion.measurePanel}
        style={[styles.panel, motion.panelStyle]}
      >
        <GestureDetector gesture={motion.dragGesture}>
          <View style={styles.header}>
            {icon && <IconTile icon={icon} tone={tone} />}
            <Text role="heading" variant="title">
              {title}
            </Text>
          </View>
        </GestureDetector>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          indicatorStyle="white"
          contentContainerStyle={styles.content}
        >
          {body ? <Text style={styles.body}>{body}</Text> : null}
          {children}
        </ScrollView>
        <Animated.View style={bottomSpacerStyle} />
      </Animated.View>
      {/* Absorbs the second tap of a double tap, which could press a button as it slides past. */}
      {isEntering && (
        <View
          testID="sheet-touch-blocker"
          collapsable={false}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: "flex-end", overflow: "hidden" },
  scrim: { flex: 1, backgroundColor: Colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: Radius.sheet,
    borderTopRightRadius: Radius.sheet,
    backgroundColor: Colors.card,
  },
  header: {
    gap: Spacing.l,
    paddingTop: 26,
    paddingBottom: Spacing.gap,
    paddingHorizontal: Spacing.gutter,
  },
  content: { gap: Spacing.gap, paddingHorizontal: Spacing.gutter },
  body: { marginBottom: Spacing.section },
});
