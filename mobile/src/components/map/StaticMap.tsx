import type { StaticScene } from '@duru/core/map/static-scene';
import type { ReactNode } from 'react';
import Svg from 'react-native-svg';

import ShapePaths from './ShapePaths';
import SymbolView from './SymbolView';

interface StaticMapProps {
  scene: StaticScene;
  /** Drawn over the ground and under the symbols. */
  children?: ReactNode;
}

/** Draws `scene` from the top left corner of its parent. */
export default function StaticMap({ scene, children }: StaticMapProps) {
  return (
    <>
      <Svg width={scene.width} height={scene.height}>
        <ShapePaths shapes={scene.shapes} />
      </Svg>
      {children}
      {scene.symbols.map(symbol => (
        <SymbolView key={symbol.id} symbol={symbol} x={symbol.x} y={symbol.y} />
      ))}
    </>
  );
}
