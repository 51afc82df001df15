import { getLabelBox } from '@duru/core/map/labels';
import { computeBounds, createBox } from '@duru/core/map/projection';
import type { MapSymbol } from '@duru/core/map/symbols';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getAccessibleName } from '../../components/map/symbol-appearance';
import SymbolView from '../../components/map/SymbolView';
import { sizes } from '../../theme/tokens';
import { convertToLatLng } from './native-camera';
import StillMarker from './StillMarker';

const ORIGIN = { x: 0, y: 0 };

interface SymbolMarkerProps {
  symbol: MapSymbol;
  onPress: (symbol: MapSymbol) => void;
}

export default memo(function SymbolMarker({ symbol, onPress }: SymbolMarkerProps) {
  const { t } = useTranslation('map');
  // A marker takes taps over its whole view, so the view only just holds the target and the label.
  const target = createBox(ORIGIN, sizes.touchTarget);
  const { left, top, right, bottom } = computeBounds(
    [target, symbol.label ? getLabelBox(ORIGIN, symbol.label) : target].flatMap(box => [
      { x: box.left, y: box.top },
      { x: box.right, y: box.bottom },
    ]),
  );
  const size = { width: right - left, height: bottom - top };
  return (
    <StillMarker
      coordinate={convertToLatLng(symbol.point)}
      anchor={{ x: -left / size.width, y: -top / size.height }}
      centerOffset={{ x: (left + right) / 2, y: (top + bottom) / 2 }}
      zIndex={symbol.isSelected ? 1 : 0}
      accessibilityLabel={getAccessibleName(symbol, t)}
      onPress={() => onPress(symbol)}>
      <View collapsable={false} style={[styles.frame, size]}>
        <SymbolView symbol={symbol} x={-left} y={-top} />
      </View>
    </StillMarker>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
