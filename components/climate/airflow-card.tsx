import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Card,
  SegmentedControl,
  Spacing,
  SwitchRow,
  Text,
} from "@/design-system";
import {
  type ClimateSetting,
  FAN_LEVELS,
} from "@/domain/commands/ClimateSetting";

interface AirflowCardProps {
  fanLevel: number;
  acOn: boolean;
  onChange: (changes: Partial<ClimateSetting>) => void;
}

const FAN_OPTIONS = FAN_LEVELS.map((level) => ({
  value: level,
  label: String(level),
}));

export function AirflowCard({ fanLevel, acOn, onChange }: AirflowCardProps) {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <View style={styles.fanRow}>
        <Text variant="label" aria-hidden>
          {t("climate.fan")}
        </Text>
        <SegmentedControl
          label={t("climate.fan")}
          options={FAN_OPTIONS}
          value={fanLevel}
          onChange={(level) => onChange({ fanLevel: level })}
          surface="card"
          style={styles.fanControl}
        />
      </View>
      <SwitchRow
        icon="snowflake"
        tone="accent"
        title={t("climate.ac")}
        value={acOn}
        onChange={(isOn) => onChange({ acOn: isOn })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: 0,
    paddingTop: Spacing.m,
    paddingBottom: 0,
    overflow: "hidden",
  },
  fanRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: Spacing.section,
    rowGap: Spacing.xs,
    paddingHorizontal: Spacing.l,
  },
  // Six full-size touch targets. Where they do not fit beside the label, they wrap below it.
  fanControl: { flexGrow: 1, flexBasis: 272 },
});
