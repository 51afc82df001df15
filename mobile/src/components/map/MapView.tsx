import { StyleSheet, View } from 'react-native';

import type { MapProps } from './map-types';

export default function MapView(_props: MapProps) {
  return <View style={StyleSheet.absoluteFill} />;
}
