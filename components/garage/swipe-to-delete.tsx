import { type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Swipeable, {
  type SwipeableMethods,
} from "react-native-gesture-handler/ReanimatedSwipeable";
import {
  Colors,
  Icon,
  MaxFontScales,
  Radius,
  ScalePressable,
  Spacing,
  Text,
} from "@/design-system";

interface SwipeToDeleteProps {
  /** For screen readers. */
  deleteLabel: string;
  /** True from the start of a drag until the row is back at rest. Changing it to false closes the row. */
  isSwiped: boolean;
  onSwipeStart: () => void;
  onClose: () => void;
  onDelete: () => void;
  children: ReactNode;
}

export function SwipeToDelete({
  deleteLabel,
  isSwiped,
  onSwipeStart,
  onClose,
  onDelete,
  children,
}: SwipeToDeleteProps) {
  const { t } = useTranslation();
  const swipeableRef = useRef<SwipeableMethods>(null);

  useEffect(() => {
    if (isSwiped) return () => swipeableRef.current?.close();
  }, [isSwiped]);

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={onSwipeStart}
      onSwipeableClose={onClose}
      renderRightActions={() => (
        <ScalePressable
          aria-label={deleteLabel}
          aria-hidden={!isSwiped}
          disabled={!isSwiped}
          onPress={onDelete}
          style={styles.action}
        >
          <Icon name="trash-can-outline" size={26} color="onInverse" />
          <Text
            variant="error"
            color="onInverse"
            maxFontSizeMultiplier={MaxFontScales.compact}
          >
            {t("garage.delete.action")}
          </Text>
        </ScalePressable>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // The row slides across the gutter to the edge of the screen.
  container: { overflow: "visible" },
  action: {
    width: 88,
    marginLeft: Spacing.gap,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: Radius.card,
    backgroundColor: Colors.danger,
  },
});
