import { NavigationContext } from '@react-navigation/native';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import Config from 'react-native-config';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { commands } from 'react-native-maps';

import MapView from '../src/components/map/MapView';
import '../src/i18n/language';
import { ServicesContext } from '../src/lib/services';
import { createPhonePlatform } from '../src/platform/phone-platform';

const PARIS = { id: 'paris', kind: 'city', label: 'Paris', lat: 48.857, lon: 2.352 };
const ROME = { id: 'rome', kind: 'city', label: 'Rome', lat: 41.893, lon: 12.483 };
const FOCUSED_NAVIGATION = { isFocused: () => true, addListener: () => () => {} };

/** Renders a measured map, and returns a function that changes its content. */
function renderMap(content = {}) {
  const services = { platform: createPhonePlatform() };
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const createTree = changes => (
    <GestureHandlerRootView>
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <NavigationContext value={FOCUSED_NAVIGATION}>
            <MapView
              markers={[PARIS, ROME]}
              focus={[PARIS, ROME]}
              insets={{ top: 80, bottom: 300 }}
              {...content}
              {...changes}
            />
          </NavigationContext>
        </QueryClientProvider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
  render(createTree());
  fireEvent(screen.getByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  return changes => screen.rerender(createTree(changes));
}

function fireMapEvent(name, nativeEvent) {
  fireEvent(screen.getByTestId('native-map'), name, { nativeEvent });
}

beforeEach(() => {
  jest.useFakeTimers();
  Platform.OS = 'ios';
  Config.GOOGLE_MAPS_API_KEY = '';
  onlineManager.setOnline(true);
});

describe('the choice of map', () => {
  test.each([
    ['ios', '', true],
    ['android', 'key', true],
    ['android', '', false],
  ])('on %s with the key "%s", the native map is mounted: %s', (system, key, isMounted) => {
    Platform.OS = system;
    Config.GOOGLE_MAPS_API_KEY = key;

    renderMap();

    expect(screen.queryByTestId('native-map') !== null).toBe(isMounted);
  });

  test('losing the signal changes to the vector map', () => {
    renderMap();

    act(() => onlineManager.setOnline(false));

    expect(screen.queryByTestId('native-map')).toBeNull();
    expect(screen.getByRole('img', { name: 'Paris' })).toBeOnTheScreen();
  });
});

describe('the native map', () => {
  test('reports a pressed marker', () => {
    const onMarkerPress = jest.fn();
    renderMap({ onMarkerPress });

    fireEvent.press(screen.getByLabelText('Rome'));

    expect(onMarkerPress).toHaveBeenCalledWith('rome');
  });

  test('reports the coordinates of a press on the map', () => {
    const onMapPress = jest.fn();
    renderMap({ onMapPress });

    fireMapEvent('press', { coordinate: { latitude: 45, longitude: 7 } });

    expect(onMapPress).toHaveBeenCalledWith({ lat: 45, lon: 7 });
  });

  test('flies with a pitch, and with both a zoom and an altitude', () => {
    const updateContent = renderMap();
    fireMapEvent('mapReady');

    updateContent({ flight: { target: ROME, zoom: 15, durationMs: 2000 } });

    expect(commands.animateCamera).toHaveBeenCalledWith(
      {
        center: { latitude: expect.closeTo(ROME.lat), longitude: expect.closeTo(ROME.lon) },
        zoom: 15,
        altitude: expect.any(Number),
        pitch: 55,
        heading: 0,
      },
      { duration: 2000 },
    );
  });

  test('makes a move that was requested before it was ready', () => {
    const updateContent = renderMap();
    updateContent({ focus: [ROME] });

    fireMapEvent('mapReady');

    expect(commands.setCamera.mock.lastCall[0].center.latitude).toBeCloseTo(ROME.lat);
  });

  test('zooms in from the altitude that Apple Maps reports', async () => {
    renderMap();
    fireMapEvent('mapReady');
    const center = { latitude: PARIS.lat, longitude: PARIS.lon };
    commands.getCamera.mockResolvedValueOnce({ center, altitude: 8000, pitch: 0, heading: 0 });
    await act(async () => fireMapEvent('regionChangeComplete'));

    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

    expect(commands.animateCamera.mock.lastCall[0].altitude).toBeCloseTo(4000);
  });

  test('zooms in twice, though Apple Maps reports no animated move', () => {
    renderMap();
    fireMapEvent('mapReady');

    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));
    fireEvent.press(screen.getByRole('button', { name: 'Zoom in' }));

    const [[firstCamera], [secondCamera]] = commands.animateCamera.mock.calls;
    expect(secondCamera.zoom).toBeCloseTo(firstCamera.zoom + 1);
  });

  test("restores the user's camera when the native view is created again", async () => {
    renderMap();
    fireMapEvent('mapReady');
    const camera = { center: { latitude: 45, longitude: 7 }, altitude: 8000, pitch: 0, heading: 0 };
    commands.getCamera.mockResolvedValueOnce(camera);
    await act(async () => fireMapEvent('regionChangeComplete'));

    fireMapEvent('mapReady');

    expect(commands.setCamera).toHaveBeenLastCalledWith(camera);
  });

  test('stops repainting a marker after its first paint', () => {
    renderMap();

    act(() => jest.runOnlyPendingTimers());

    expect(screen.getByLabelText('Paris')).toHaveProp('tracksViewChanges', false);
  });
});

test('a screen reader can press a marker of the vector map', () => {
  onlineManager.setOnline(false);
  const onMarkerPress = jest.fn();
  renderMap({ onMarkerPress });

  fireEvent(screen.getByRole('button', { name: 'Paris' }), 'accessibilityAction');

  expect(onMarkerPress).toHaveBeenCalledWith('paris');
});
