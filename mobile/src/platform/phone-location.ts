import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import type { LocationService } from './platform';

export const phoneLocation: LocationService = {
  async requestPermission() {
    if (Platform.OS === 'ios') {
      return (await Geolocation.requestAuthorization('whenInUse')) === 'granted';
    }
    // Android lets the user grant only an approximate location, which is enough.
    const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
    const results = await PermissionsAndroid.requestMultiple([
      ACCESS_FINE_LOCATION,
      ACCESS_COARSE_LOCATION,
    ]);
    return Object.values(results).includes('granted');
  },
  watchPosition(onPosition) {
    const watchId = Geolocation.watchPosition(
      ({ coords }) => onPosition({ lat: coords.latitude, lon: coords.longitude }),
      error => console.warn(`position is unavailable: ${error.message}`),
      { enableHighAccuracy: true, distanceFilter: 15 },
    );
    return () => Geolocation.clearWatch(watchId);
  },
};
