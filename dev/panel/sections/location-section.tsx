import { getDistance } from "geolib";
import { useStore } from "zustand";
import { type SegmentOption, SwitchRow } from "@/design-system";
import { changeSystemSetting } from "@/dev/panel/changeSystemSetting";
import { ChoiceRow } from "@/dev/panel/controls/choice-row";
import { Section } from "@/dev/panel/controls/section";
import { StepperRow } from "@/dev/panel/controls/stepper-row";
import { useSimulator } from "@/dev/preview/SimulatorContext";
import { CAR_POSITION, getPositionAtDistance } from "@/dev/sample/positions";

/** Each option is a multiple of this, so a rounded distance matches its option. */
const DISTANCE_ROUNDING_M = 20;

const DISTANCE_OPTIONS: SegmentOption<number>[] = [
  { value: 0, label: "At car" },
  { value: 40, label: "40 m" },
  { value: 140, label: "140 m" },
  { value: 2000, label: "2 km" },
];

const ACCURACY_OPTIONS: SegmentOption<number | "noFix">[] = [
  { value: 5, label: "5 m" },
  { value: 20, label: "20 m" },
  { value: 80, label: "80 m" },
  { value: "noFix", label: "No fix" },
];

export function LocationSection() {
  const { store } = useSimulator().phone;
  const state = useStore(store);

  return (
    <Section title="Location">
      <ChoiceRow
        title="Position"
        subtitle="The car is to the north-east"
        options={DISTANCE_OPTIONS}
        value={getDistance(state.position, CAR_POSITION, DISTANCE_ROUNDING_M)}
        onChange={(distanceM) =>
          store.setState({ position: getPositionAtDistance(distanceM) })
        }
      />
      <ChoiceRow
        title="Accuracy"
        options={ACCURACY_OPTIONS}
        value={state.accuracyM ?? "noFix"}
        onChange={(value) =>
          store.setState({ accuracyM: value === "noFix" ? null : value })
        }
      />
      <StepperRow
        title="Heading"
        subtitle="Degrees from north"
        value={state.headingDeg}
        min={0}
        max={315}
        step={45}
        onChange={(headingDeg) => store.setState({ headingDeg })}
      />
      <SwitchRow
        title="Location services"
        value={state.isLocationServiceEnabled}
        onChange={(isLocationServiceEnabled) =>
          changeSystemSetting(store, { isLocationServiceEnabled })
        }
      />
      <SwitchRow
        title="Precise location"
        value={state.isPreciseLocation}
        onChange={(isPreciseLocation) =>
          changeSystemSetting(store, { isPreciseLocation })
        }
      />
    </Section>
  );
}
