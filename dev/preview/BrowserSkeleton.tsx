import { View } from 'react-native';

import Column from '../../mobile/src/components/Column';
import type { SkeletonProps } from '../../mobile/src/platform/platform';
import { colors, radii } from '../../mobile/src/theme/tokens';

export default function BrowserSkeleton({ rowCount, rowHeight }: SkeletonProps) {
  const rowStyle = {
    height: rowHeight,
    borderRadius: radii.card,
    backgroundColor: colors.hairline,
  };
  return (
    <Column>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={rowStyle} />
      ))}
    </Column>
  );
}
