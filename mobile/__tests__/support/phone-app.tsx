import { act, render, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import Config from 'react-native-config';
import * as Keychain from 'react-native-keychain';

export const fixture = JSON.parse(process.env.SERVER_FIXTURE);

const LAYOUT_EVENT = {
  nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } },
  persist: () => {},
};

/** Runs `index.js` as a phone with `locale` would, and returns the component that it registers. */
export function loadEntryPoint(operatingSystem, locale) {
  Platform.OS = operatingSystem;
  Config.PUBLIC_URL = fixture.apiUrl;
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const resolvedOptions = jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions');
  resolvedOptions.mockReturnValue({ locale });
  require('../../index');
  resolvedOptions.mockRestore();
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'Duru');
  return getRootComponent();
}

/** Launches with the fixture's account in the keychain, and returns the root stack's navigation. */
export async function launchSignedIn(RootComponent) {
  const { accountId, token, tripTitle } = fixture;
  Keychain.getGenericPassword.mockResolvedValueOnce({ username: accountId, password: token });
  render(<RootComponent />);
  await screen.findAllByText(tripTitle);
  return screen.UNSAFE_root.find(({ props }) => props.route?.name === 'Tabs' && props.navigation)
    .props.navigation;
}

/** Reports a size to every view that waits for one, so that maps and thumbnails draw. */
export async function layOutViews() {
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  await act(async () => views.forEach(view => view.props.onLayout(LAYOUT_EVENT)));
}

/** A browser shows such a string, but a phone reports an error. */
export function listStringsOutsideText() {
  return screen.root
    .findAll(({ type }) => typeof type === 'string' && type !== 'Text')
    .flatMap(({ children }) => children.filter(child => typeof child === 'string'));
}

export function waitUntilLoaded() {
  return waitFor(() => expect(screen.queryAllByRole('progressbar').length).toBe(0));
}
