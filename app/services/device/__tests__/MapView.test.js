import { act, render, screen } from '@testing-library/react-native';
import GoogleMap, { Circle, Marker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { day } from '../../../constants/theme';
import { MapView } from '../MapView';

// react-native-maps ships no Jest mock, and requires its native module on import.
jest.mock('react-native-maps', () => {
  class NativeView extends jest.requireActual('react').Component {
    render = () => this.props.children;
  }
  class MockMap extends NativeView {
    animateCamera = jest.fn();
    setCamera = jest.fn();
    getCamera = async () => ({ center: { latitude: 42, longitude: -88 }, zoom: 11.5 });
  }
  class MockMarker extends NativeView {
    redraw = jest.fn();
  }
  return { __esModule: true, default: MockMap, Marker: MockMarker, Circle: () => null, PROVIDER_GOOGLE: 'google' };
});

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

jest.useFakeTimers();

beforeEach(() => useReducedMotion.mockReturnValue(false));

const CAMERA = { lat: 41.88, lng: -87.63, zoom: 14 };
const GESTURE_CAMERA = { lat: 42, lng: -88, zoom: 11.5 };

const createMap = (props) => <MapView camera={CAMERA} theme={day} onMove={jest.fn()} {...props} />;
const createMarker = (renderContent = () => null) => ({ key: 'ada', lat: 41.9, lng: -87.6, renderContent });

function renderReadyMap(props) {
  render(createMap(props));
  const googleMap = screen.UNSAFE_getByType(GoogleMap);
  act(() => googleMap.props.onMapReady());
  googleMap.instance.animateCamera.mockClear();
  return googleMap;
}

const finishMove = (googleMap, details) => act(() => googleMap.props.onRegionChangeComplete({}, details));

test('the map uses the Google provider and starts at the camera', () => {
  expect(renderReadyMap().props).toMatchObject({
    provider: 'google',
    initialCamera: { center: { latitude: 41.88, longitude: -87.63 }, zoom: 14 },
  });
});

test('padding is withheld until the native map is ready', () => {
  const padding = { top: 120, bottom: 130 };
  render(createMap({ padding }));

  expect(screen.UNSAFE_getByType(GoogleMap).props.mapPadding).toBeUndefined();
  expect(renderReadyMap({ padding }).props.mapPadding).toEqual({ top: 120, bottom: 130, left: 0, right: 0 });
});

test('a new camera animates the map', () => {
  const googleMap = renderReadyMap();
  screen.rerender(createMap({ camera: { ...CAMERA, zoom: 12 } }));

  expect(googleMap.instance.animateCamera.mock.calls).toMatchObject([[{ zoom: 12 }, {}]]);
});

test('with reduced motion a new camera is applied without an animation', () => {
  useReducedMotion.mockReturnValue(true);
  const googleMap = renderReadyMap();
  screen.rerender(createMap({ camera: { ...CAMERA, zoom: 12 } }));

  expect(googleMap.instance.setCamera.mock.lastCall).toMatchObject([{ zoom: 12 }]);
  expect(googleMap.instance.animateCamera).not.toHaveBeenCalled();
});

test('only a gesture is reported to onMove', async () => {
  const onMove = jest.fn();
  const googleMap = renderReadyMap({ onMove });
  await finishMove(googleMap, { isGesture: false });
  await finishMove(googleMap, { isGesture: true });

  expect(onMove.mock.calls).toEqual([[GESTURE_CAMERA]]);
});

test('a reported camera that is passed back does not animate the map', async () => {
  const googleMap = renderReadyMap();
  await finishMove(googleMap, { isGesture: true });
  screen.rerender(createMap({ camera: GESTURE_CAMERA }));

  expect(googleMap.instance.animateCamera).not.toHaveBeenCalled();
});

test('the radius of the circle is converted to metres', () => {
  renderReadyMap({ circle: { ...CAMERA, radiusKm: 0.5 } });
  expect(screen.UNSAFE_getByType(Circle).props.radius).toBe(500);
});

test('a marker stops tracking view changes after one second', () => {
  renderReadyMap({ markers: [createMarker()] });
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(true);

  act(() => jest.advanceTimersByTime(1000));
  expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false);
});

test("a marker's content can request a new snapshot", () => {
  const renderContent = jest.fn();
  renderReadyMap({ markers: [createMarker(renderContent)] });
  const [redraw] = renderContent.mock.lastCall;
  redraw();

  expect(screen.UNSAFE_getByType(Marker).instance.redraw).toHaveBeenCalled();
});
