import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Colors, Icon, MapColors, Radius } from "@/design-system";

export const MARKER_SIZE = 44;
const PHONE_DOT_SIZE = 20;

// A native marker takes its size from its first child, so `collapsable` must stay false.

export function CarMarker() {
  const { t } = useTranslation();

  return (
    <View
      role="img"
      aria-label={t("locate.carMarker")}
      collapsable={false}
      style={[styles.marker, styles.car]}
    >
      <Icon name="car" size={24} color="onInverse" />
    </View>
  );
}

export function PhoneMarker() {
  const { t } = useTranslation();

  return (
    <View
      role="img"
      aria-label={t("locate.phoneMarker")}
      collapsable={false}
      style={[styles.marker, styles.phoneHalo]}
    >
      <View style={styles.phoneDot} />
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    borderRadius: Radius.round,
    alignItems: "center",
    justifyContent: "center",
  },
  car: { backgroundColor: Colors.inverse },
  phoneHalo: { backgroundColor: MapColors.phoneHalo },
  phoneDot: {
    width: PHONE_DOT_SIZE,
    height: PHONE_DOT_SIZE,
    borderRadius: Radius.round,
    borderWidth: 3,
    borderColor: Colors.inverse,
    backgroundColor: Colors.accent,
  },
});
