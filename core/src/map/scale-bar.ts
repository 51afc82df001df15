import type { Camera } from './camera';
import { getMetresPerPoint, unprojectPoint } from './projection';

export interface ScaleBar {
  width: number;
  label: string;
}

const MAX_WIDTH = 80;

export function formatRoundDistance(metres: number): string {
  return metres >= 1000 ? `${metres / 1000} km` : `${metres} m`;
}

/** The longest bar of 1, 2 or 5 times a power of ten metres, true at the camera's centre. */
export function computeScaleBar(camera: Camera): ScaleBar {
  const metresPerPoint = getMetresPerPoint(unprojectPoint(camera).lat, camera.zoom);
  const maxMetres = MAX_WIDTH * metresPerPoint;
  const magnitude = 10 ** Math.floor(Math.log10(maxMetres));
  const metres = magnitude * ([5, 2].find(factor => factor * magnitude <= maxMetres) ?? 1);
  return { width: metres / metresPerPoint, label: formatRoundDistance(metres) };
}
