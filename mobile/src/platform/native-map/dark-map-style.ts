import type { MapStyleElement } from 'react-native-maps';

import { mapColors } from '../../theme/tokens';

/** The vector map's palette in Google's style format. Apple Maps uses its own dark mode. */
export const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.annotation }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: mapColors.land }] },
  {
    featureType: 'administrative',
    elementType: 'geometry',
    stylers: [{ color: mapColors.border }],
  },
  { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
  { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: mapColors.park }] },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'road', elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];
