import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { PermissionsAndroid, Platform, StyleSheet, View } from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import * as Keychain from 'react-native-keychain';
import Share from 'react-native-share';

import '../src/i18n/language';
import { createPhonePlatform } from '../src/platform/phone-platform';

const { settings, secureStorage, location, sharing, DateTimePicker, Skeleton } =
  createPhonePlatform();

beforeEach(() => {
  Platform.OS = 'ios';
});

test('settings take the API address from the build configuration', () => {
  expect(settings.apiUrl).toBe('http://127.0.0.1:9');
});

describe('secureStorage', () => {
  const credentials = { accountId: 'account', token: 'secret' };

  test('reads null from an empty keychain', async () => {
    expect(await secureStorage.readCredentials()).toBeNull();
  });

  test('reads stored credentials', async () => {
    Keychain.getGenericPassword.mockResolvedValueOnce({ username: 'account', password: 'secret' });

    expect(await secureStorage.readCredentials()).toEqual(credentials);
  });

  test('rejects when the keychain refuses the write', async () => {
    Keychain.setGenericPassword.mockResolvedValueOnce(false);

    await expect(secureStorage.writeCredentials(credentials)).rejects.toThrow('keychain');
  });
});

describe('location', () => {
  test('reports a refusal on iOS', async () => {
    Geolocation.requestAuthorization.mockResolvedValueOnce('denied');

    expect(await location.requestPermission()).toBe(false);
  });

  test('accepts an approximate location on Android', async () => {
    Platform.OS = 'android';
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValueOnce({
      'android.permission.ACCESS_FINE_LOCATION': 'denied',
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
    });

    expect(await location.requestPermission()).toBe(true);
  });

  test('converts native positions', () => {
    const onPosition = jest.fn();
    location.watchPosition(onPosition);

    Geolocation.watchPosition.mock.calls[0][0]({ coords: { latitude: 48.86, longitude: 2.35 } });

    expect(onPosition).toHaveBeenCalledWith({ lat: 48.86, lon: 2.35 });
  });

  test('clears its own watch', () => {
    Geolocation.watchPosition.mockReturnValueOnce(7);

    location.watchPosition(jest.fn())();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
  });
});

test('sharing text does not fail when the user cancels', async () => {
  await sharing.shareText('hello');

  expect(Share.open).toHaveBeenCalledWith({ message: 'hello', failOnCancel: false });
});

describe('DateTimePicker', () => {
  test('on Android, a date picked just after local midnight keeps its day', () => {
    Platform.OS = 'android';
    const onConfirm = jest.fn();
    render(<DateTimePicker mode="date" label="Start" value="2027-05-01" onConfirm={onConfirm} />);

    DateTimePickerAndroid.open.mock.calls[0][0].onValueChange({}, new Date(2027, 11, 3, 0, 5));

    expect(onConfirm).toHaveBeenCalledWith('2027-12-03');
  });

  test('on iOS, Done confirms the time on the wheel', () => {
    const onConfirm = jest.fn();
    render(<DateTimePicker mode="time" label="Time" value="09:00" onConfirm={onConfirm} />);

    fireEvent(
      screen.UNSAFE_getByType('NativeDateTimePicker'),
      'valueChange',
      {},
      new Date(2001, 0, 15, 7, 5),
    );
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm).toHaveBeenCalledWith('07:05');
  });
});

test('Skeleton draws the requested rows', () => {
  render(<Skeleton rowCount={4} rowHeight={77} />);

  const rows = screen
    .UNSAFE_getAllByType(View)
    .filter(view => StyleSheet.flatten(view.props.style)?.height === 77);
  expect(rows).toHaveLength(4);
});
