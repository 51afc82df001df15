import type { Point } from '@duru/core/map/projection';
import type { MapSymbol } from '@duru/core/map/symbols';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAppearanceKey } from './symbol-appearance';
import SymbolGlyph from './SymbolGlyph';
import SymbolLabel from './SymbolLabel';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
const MIN_FRAME_RADIUS = 10;

interface SymbolViewProps extends Point {
  symbol: MapSymbol;
  /** Without it, the symbol is hidden from screen readers. */
  accessibleName?: string;
  /** A screen reader's double tap. The map itself resolves touches, to the nearest symbol. */
  onActivate?: (symbolId: string) => void;
}

function SymbolView({ symbol, x, y, accessibleName, onActivate }: SymbolViewProps) {
  const radius = Math.max(MIN_FRAME_RADIUS, symbol.radius);
  const frame = { left: x - radius, top: y - radius, width: 2 * radius, height: 2 * radius };
  const isAccessible = accessibleName !== undefined;
  return (
    <>
      <SymbolLabel symbol={symbol} x={x} y={y} />
      {symbol.radius > 0 && (
        <View
          testID={isAccessible ? `map-marker-${symbol.id}` : undefined}
          accessible={isAccessible}
          role={isAccessible && onActivate ? 'button' : 'img'}
          aria-hidden={!isAccessible}
          aria-label={accessibleName}
          accessibilityActions={onActivate && ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={() => onActivate?.(symbol.id)}
          style={[styles.frame, !isAccessible && styles.inert, frame]}>
          <SymbolGlyph symbol={symbol} />
        </View>
      )}
    </>
  );
}

/** Each layout makes new symbol objects, though few of them look any different. */
function arePropsEqual(previous: SymbolViewProps, next: SymbolViewProps): boolean {
  return (
    previous.x === next.x &&
    previous.y === next.y &&
    previous.accessibleName === next.accessibleName &&
    previous.onActivate === next.onActivate &&
    (previous.symbol === next.symbol ||
      getAppearanceKey(previous.symbol) === getAppearanceKey(next.symbol))
  );
}

export default memo(SymbolView, arePropsEqual);

const styles = StyleSheet.create({
  frame: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
});
