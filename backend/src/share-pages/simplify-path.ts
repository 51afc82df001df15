const MAX_PATH_LENGTH = 12_000;
const MIN_OUTLINE_POINT_COUNT = 2;

function simplifyOutline(outline: string, gridSize: number): string {
  const points = outline
    .replace(/-?[\d.]+/g, value => String(Math.round(Number(value) / gridSize) * gridSize))
    .split('L')
    .filter((point, index, allPoints) => point !== allPoints[index - 1]);
  return points.length < MIN_OUTLINE_POINT_COUNT ? '' : `M${points.join('L')}`;
}

/** Snaps a long path of M and L commands to a grid: all of Europe's coast would fill a page. */
export function simplifyPath(path: string): string {
  if (path.length <= MAX_PATH_LENGTH) {
    return path;
  }
  const gridSize = Math.round(Math.sqrt(path.length / MAX_PATH_LENGTH));
  return path
    .split('M')
    .map(outline => simplifyOutline(outline, gridSize))
    .join('');
}
