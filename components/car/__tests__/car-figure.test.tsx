import { act, render, screen } from "@testing-library/react-native";
import { Text, View } from "react-native";
import type { CarCanvasProps } from "@/components/car/car-canvas";
import { CarFigure } from "@/components/car/car-figure";

const mockRenderCanvas = jest.fn();
jest.mock("@/components/car/lazy-car-canvas", () => ({
  LazyCarCanvas: (props: CarCanvasProps) => mockRenderCanvas(props),
}));

function createFigure(isVisible: boolean) {
  return (
    <CarFigure
      paint="blue"
      framing="top"
      isLocked
      isDoorOpen={false}
      areLightsOn={false}
      isEngineOn={false}
      isDimmed={false}
      isVisible={isVisible}
      accessibilityLabel="Locked"
    >
      <Text>22.5°</Text>
    </CarFigure>
  );
}

function emitCanvasEvent(name: "onFirstFrame" | "onError") {
  act(() => mockRenderCanvas.mock.lastCall[0][name]());
}

beforeEach(() => {
  mockRenderCanvas.mockImplementation(() => <View testID="canvas" />);
});

afterEach(() => {
  jest.restoreAllMocks();
});

describe("CarFigure", () => {
  it("describes the car to a screen reader", () => {
    render(createFigure(true));

    expect(screen.getByRole("img", { name: "Locked" })).toBeVisible();
  });

  it("shows its overlay before the first frame", () => {
    render(createFigure(true));

    expect(screen.getByText("22.5°")).toBeVisible();
  });

  it("shows the still before the first frame", () => {
    render(createFigure(true));

    expect(screen.getByTestId("car-still")).toBeVisible();
  });

  it("hides the still after the first frame", () => {
    render(createFigure(true));

    emitCanvasEvent("onFirstFrame");

    expect(screen.getByTestId("car-still")).not.toBeVisible();
  });

  it("unmounts the canvas when it stops being visible", () => {
    render(createFigure(true));

    screen.rerender(createFigure(false));

    expect(screen.queryByTestId("canvas")).toBeNull();
  });

  it("restores the still when it stops being visible", () => {
    render(createFigure(true));
    emitCanvasEvent("onFirstFrame");

    screen.rerender(createFigure(false));

    expect(screen.getByTestId("car-still")).toBeVisible();
  });

  it("restores the still when a frame fails", () => {
    render(createFigure(true));
    emitCanvasEvent("onFirstFrame");

    emitCanvasEvent("onError");

    expect(screen.getByTestId("car-still")).toBeVisible();
  });

  it("keeps the still when the canvas throws", () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    mockRenderCanvas.mockImplementation(() => {
      throw new Error("GL context creation failed");
    });

    render(createFigure(true));

    expect(screen.getByTestId("car-still")).toBeVisible();
  });

  it("retries a failed canvas when it becomes visible again", () => {
    render(createFigure(true));
    emitCanvasEvent("onError");

    screen.rerender(createFigure(false));
    screen.rerender(createFigure(true));

    expect(screen.getByTestId("canvas")).toBeOnTheScreen();
  });
});
