import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import { colors, type ColorName } from '../../theme/tokens';

extend([a11yPlugin]);

const MIN_SURFACE_CONTRAST = 1.3;

/** Black or white, one of which has a contrast of at least 4.5 on any `lineColor`. */
export function chooseTextColor(lineColor: string): ColorName {
  return colord(colors.onShell).isReadable(lineColor) ? 'onShell' : 'selected';
}

/** A white or very pale line needs a grey outline to show on a white surface. */
export function chooseOutlineColor(lineColor: string): string {
  const hasLowContrast = colord(lineColor).contrast(colors.surface) < MIN_SURFACE_CONTRAST;
  return hasLowContrast ? colors.secondary : lineColor;
}
