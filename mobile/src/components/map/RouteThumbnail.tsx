import type { RouteStop } from '@duru/core/trip/stop';
import { View } from 'react-native';

import { colors, radii } from '../../theme/tokens';

interface RouteThumbnailProps {
  stops: readonly RouteStop[];
  /** Defaults to the parent's width. */
  width?: number;
  height: number;
  hasLabels?: boolean;
}

export default function RouteThumbnail({ width, height }: RouteThumbnailProps) {
  return (
    <View style={{ width, height, borderRadius: radii.field, backgroundColor: colors.shellCard }} />
  );
}
