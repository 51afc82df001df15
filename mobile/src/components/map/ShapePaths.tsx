import type { MapShape } from '@duru/core/map/shape';
import { memo } from 'react';
import { Path } from 'react-native-svg';

import { mapColors } from '../../theme/tokens';

interface ShapePathsProps {
  shapes: readonly MapShape[];
}

export default memo(function ShapePaths({ shapes }: ShapePathsProps) {
  return shapes.map(({ role, path, strokeWidth, dash, color = mapColors[role], opacity }, index) =>
    strokeWidth === undefined ? (
      <Path key={index} d={path} fill={color} />
    ) : (
      <Path
        key={index}
        d={path}
        fill="none"
        stroke={color}
        strokeOpacity={opacity}
        strokeWidth={strokeWidth}
        strokeDasharray={dash}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    ),
  );
});
