import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import {
  fireGestureHandler,
  getByGestureTestId,
} from "react-native-gesture-handler/jest-utils";
import { StatusCard } from "@/components/status/status-card";
import { DAY_MS, HOUR_MS } from "@/core/durations";
import { Durations } from "@/design-system";
import { applyStateReport } from "@/domain/vehicles/VehicleState";
import { translator } from "@/test/launchApp";

const NOW = new Date(2026, 0, 15, 20).getTime();
const CHART_WIDTH = 300;
const STATE = applyStateReport(null, {
  vehicleId: "car",
  autoLockEnabled: false,
  at: NOW,
  message: {
    type: "state",
    locked: true,
    engine: false,
    lights: false,
    doors: false,
    bv: 12.4,
    cabin: 20,
  },
});
const POINTS = [
  { at: NOW - 12 * HOUR_MS, value: 14.2 },
  { at: NOW, value: 12.4 },
];

async function renderBatteryCard(): Promise<void> {
  render(
    <I18nextProvider i18n={translator}>
      <StatusCard
        kind="batteryV"
        status={{ ...STATE, staleSince: null }}
        series={{
          kind: "batteryV",
          fromAt: NOW - DAY_MS,
          toAt: NOW,
          points: POINTS,
        }}
        limit={null}
        now={NOW}
        context={{ t: translator.t, fuelType: "petrol", unit: "celsius" }}
      />
    </I18nextProvider>,
  );
  fireEvent(screen.getByRole("img"), "layout", {
    nativeEvent: { layout: { width: CHART_WIDTH } },
  });
  // The gesture handler adopts its new callbacks asynchronously.
  await act(async () => jest.runOnlyPendingTimers());
}

function dragToMiddle(): void {
  act(() =>
    fireGestureHandler(getByGestureTestId("chart-drag"), [
      { x: CHART_WIDTH / 2 },
    ]),
  );
}

describe("StatusCard", () => {
  it("shows the touched reading with its time", async () => {
    await renderBatteryCard();

    dragToMiddle();

    expect(screen.getByText("14.2")).toBeOnTheScreen();
    expect(screen.getByText("08:00")).toBeOnTheScreen();
  });

  it("returns to the current value after the touch", async () => {
    await renderBatteryCard();
    dragToMiddle();

    act(() => jest.advanceTimersByTime(Durations.resultMs));

    expect(screen.getByText("12.4")).toBeOnTheScreen();
  });
});
