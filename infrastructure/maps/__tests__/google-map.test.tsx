import { act, fireEvent, render, screen } from "@testing-library/react-native";
import MapView, { Circle, Marker } from "react-native-maps";
import type { CarMapProps } from "@/components/locate/car-map";
import {
  GoogleMap,
  MARKER_TRACKING_MS,
} from "@/infrastructure/maps/google-map";

const mockFitToCoordinates = jest.fn();

// The library needs its native module at import.
jest.mock("react-native-maps", () => {
  const { Component } = jest.requireActual("react");
  class MockMapView extends Component {
    fitToCoordinates = mockFitToCoordinates;
    render() {
      return this.props.children;
    }
  }
  return {
    __esModule: true,
    default: MockMapView,
    Circle: () => null,
    Marker: () => null,
  };
});

const CAR_LAT_LNG = { latitude: 51.5, longitude: -0.12 };

function renderMap(overrides: Partial<CarMapProps> = {}) {
  const car = { lat: 51.5, lng: -0.12, accuracyM: 20, at: 0 };
  const props: CarMapProps = {
    car,
    phone: { lat: 51.6, lng: -0.13 },
    framedPoints: [car],
    topInset: 100,
    bottomInset: 240,
    onLoad: jest.fn(),
    onGesture: jest.fn(),
    ...overrides,
  };
  render(<GoogleMap {...props} />);
  return { props, mapView: screen.UNSAFE_getByType(MapView) };
}

beforeEach(() => mockFitToCoordinates.mockClear());

describe("GoogleMap", () => {
  it("draws a marker at each position", () => {
    renderMap();

    const markers = screen.UNSAFE_getAllByType(Marker);

    expect(markers.map(({ props }) => props.coordinate)).toEqual([
      CAR_LAT_LNG,
      { latitude: 51.6, longitude: -0.13 },
    ]);
  });

  it("draws the accuracy circle around the car", () => {
    renderMap();

    expect(screen.UNSAFE_getByType(Circle).props).toMatchObject({
      center: CAR_LAT_LNG,
      radius: 20,
    });
  });

  it("sets no padding before the map is ready", () => {
    const { mapView } = renderMap();

    expect(mapView.props.mapPadding).toBeUndefined();
  });

  it("pads the ready map by the insets", () => {
    const { mapView } = renderMap();

    fireEvent(mapView, "mapReady");

    expect(mapView.props.mapPadding).toMatchObject({ top: 100, bottom: 240 });
  });

  it("fits the camera without animation once the map is ready", () => {
    const { mapView } = renderMap();

    fireEvent(mapView, "mapReady");

    expect(mockFitToCoordinates.mock.calls).toEqual([
      [[CAR_LAT_LNG], { animated: false }],
    ]);
  });

  it("animates a fit after the tiles have loaded", () => {
    const { mapView, props } = renderMap();
    fireEvent(mapView, "mapReady");
    fireEvent(mapView, "mapLoaded");

    screen.rerender(<GoogleMap {...props} bottomInset={300} />);

    expect(mockFitToCoordinates).toHaveBeenLastCalledWith([CAR_LAT_LNG], {
      animated: true,
    });
  });

  it.each([{ framedPoints: null }, { bottomInset: 0 }])(
    "does not move the camera with %j",
    (overrides) => {
      const { mapView } = renderMap(overrides);

      fireEvent(mapView, "mapReady");

      expect(mockFitToCoordinates).not.toHaveBeenCalled();
    },
  );

  it.each([
    ["mapReady", 0],
    ["mapLoaded", 1],
  ])("on %s calls onLoad %i times", (eventName, expectedCount) => {
    const { mapView, props } = renderMap();

    fireEvent(mapView, eventName);

    expect(props.onLoad).toHaveBeenCalledTimes(expectedCount);
  });

  it.each([
    [true, 1],
    [false, 0],
  ])(
    "on a camera move with isGesture %s calls onGesture %i times",
    (isGesture, expectedCount) => {
      const { mapView, props } = renderMap();

      fireEvent(mapView, "regionChangeStart", {}, { isGesture });

      expect(props.onGesture).toHaveBeenCalledTimes(expectedCount);
    },
  );

  it("stops tracking a marker after MARKER_TRACKING_MS", () => {
    renderMap({ phone: null });

    act(() => jest.advanceTimersByTime(MARKER_TRACKING_MS));

    expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
  });
});
