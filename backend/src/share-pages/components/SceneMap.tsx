import type { MapShape } from '@duru/core/map/shape';
import {
  buildStaticScene,
  type StaticScene,
  type StaticSceneOptions,
} from '@duru/core/map/static-scene';

import type { PageContext } from '../page-context';
import { simplifyPath } from '../simplify-path';

const WIDTH = 390;
const LANDMARK_RADIUS = 4;
const SCALE_BAR_INSET = 16;

interface SceneMapProps extends Omit<StaticSceneOptions, 'width' | 'language'> {
  context: PageContext;
}

function renderShape({ role, path, strokeWidth, dash, opacity }: MapShape) {
  const paint =
    strokeWidth === undefined
      ? { fill: 'currentColor' }
      : { fill: 'none', stroke: 'currentColor', 'stroke-width': strokeWidth.toFixed(1) };
  return (
    <path
      class={role}
      d={simplifyPath(path)}
      opacity={opacity}
      stroke-dasharray={dash?.join(' ')}
      {...paint}
    />
  );
}

function renderSymbol({ x, y, radius, badge, label, markers }: StaticScene['symbols'][number]) {
  return (
    <g
      class={markers.length === 0 ? 'minor' : undefined}
      transform={`translate(${Math.round(x)} ${Math.round(y)})`}>
      {radius > 0 && <circle r={markers.length === 0 ? LANDMARK_RADIUS : radius} />}
      {badge && <text class="badge">{badge}</text>}
      {label && (
        <text x={label.offsetX} y={label.offsetY} text-anchor={label.anchor}>
          {label.text}
        </text>
      )}
    </g>
  );
}

function renderScaleBar({ scaleBar, height }: StaticScene) {
  return (
    <g class="minor" transform={`translate(${SCALE_BAR_INSET} ${height - SCALE_BAR_INSET})`}>
      <path class="scale" d={`M0 0h${Math.round(scaleBar.width)}`} stroke="currentColor" />
      <text dy="-0.8em">{scaleBar.label}</text>
    </g>
  );
}

export default function SceneMap({ context: { language, messages }, ...options }: SceneMapProps) {
  const scene = buildStaticScene({ width: WIDTH, language, ...options });
  const label = messages.formatMapLabel(options.markers.map(marker => marker.label).join(', '));
  return (
    <svg viewBox={`0 0 ${scene.width} ${scene.height}`} role="img" aria-label={label}>
      {scene.shapes.map(renderShape)}
      {scene.symbols.map(renderSymbol)}
      {options.backdrop && renderScaleBar(scene)}
    </svg>
  );
}
