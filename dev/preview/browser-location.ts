import type { LocationService } from '../../mobile/src/platform/platform';

export const browserLocation: LocationService = {
  requestPermission: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        () => resolve(true),
        () => resolve(false),
      );
    }),
  watchPosition(onPosition) {
    const watchId = navigator.geolocation.watchPosition(({ coords }) => {
      onPosition({ lat: coords.latitude, lon: coords.longitude });
    });
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
