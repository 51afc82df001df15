import type { Coordinates } from '@duru/core/geo/distance';
import { isWithinMap } from '@duru/core/map/camera';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { usePlatform } from '../../lib/services';
import { showToast } from '../../store/toast-store';

/** Asks for permission only in `locateUser`, then watches the position while the screen shows. */
export function useUserPosition(onLocated: (position: Coordinates) => void) {
  const { t } = useTranslation('map');
  const { location } = usePlatform();
  const [isPermitted, setIsPermitted] = useState(false);
  const [userPosition, setUserPosition] = useState<Coordinates | null>(null);

  function revealPosition(position: Coordinates) {
    if (isWithinMap(position)) {
      onLocated(position);
    } else {
      showToast({ message: t('locationOutsideMap') });
    }
  }

  const handlePosition = useLatestCallback((position: Coordinates) => {
    if (!userPosition) {
      revealPosition(position);
    }
    setUserPosition(position);
  });
  useFocusEffect(
    useCallback(
      () => (isPermitted ? location.watchPosition(handlePosition) : undefined),
      [handlePosition, isPermitted, location],
    ),
  );

  async function locateUser() {
    if (userPosition) {
      revealPosition(userPosition);
    } else if (await location.requestPermission()) {
      setIsPermitted(true);
    } else {
      showToast({ message: t('locationRefused') });
    }
  }

  return { userPosition, locateUser };
}
