import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useServices } from "@/composition/ServicesProvider";
import {
  Row,
  RowGroup,
  SegmentedControl,
  SwitchRow,
  TextButton,
} from "@/design-system";
import {
  TEMPERATURE_SYMBOLS,
  TEMPERATURE_UNITS,
} from "@/domain/settings/temperature";
import { useErrorToast } from "@/screens/hooks/useErrorToast";
import { useIsNotificationPermissionMissing } from "@/screens/hooks/useIsNotificationPermissionMissing";
import { useSetting } from "@/screens/hooks/useSetting";

const UNIT_OPTIONS = TEMPERATURE_UNITS.map((value) => ({
  value,
  label: TEMPERATURE_SYMBOLS[value],
}));

export function GeneralSection() {
  const { t } = useTranslation();
  const { permissions } = useServices();
  const awaitSettings = useErrorToast("settingsFailed");
  const [temperatureUnit, saveTemperatureUnit] = useSetting("temperatureUnit");
  const [notificationsEnabled, saveNotificationsEnabled] = useSetting(
    "notificationsEnabled",
  );
  const isPermissionMissing = useIsNotificationPermissionMissing();

  async function setNotificationsEnabled(isEnabled: boolean) {
    const isSaved = await saveNotificationsEnabled(isEnabled);
    if (isSaved && isEnabled && isPermissionMissing)
      await permissions.requestPermission("notifications");
  }

  return (
    <RowGroup>
      <SwitchRow
        icon="bell"
        title={t("appSettings.notifications.title")}
        value={notificationsEnabled}
        onChange={setNotificationsEnabled}
      />
      {notificationsEnabled && isPermissionMissing && (
        <Row
          icon="bell-off"
          tone="warning"
          title={t("appSettings.notifications.refused")}
          subtitle={t("appSettings.notifications.refusedDetail")}
          trailing={
            <TextButton
              label={t("common.fix")}
              accessibilityLabel={t("appSettings.notifications.fix")}
              onPress={() =>
                awaitSettings(permissions.fixPermission("notifications"))
              }
            />
          }
        />
      )}
      <Row
        icon="thermometer"
        title={t("appSettings.units")}
        trailing={
          <SegmentedControl
            surface="card"
            label={t("appSettings.units")}
            options={UNIT_OPTIONS}
            value={temperatureUnit}
            onChange={saveTemperatureUnit}
            style={styles.units}
          />
        }
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  units: { width: 124 },
});
