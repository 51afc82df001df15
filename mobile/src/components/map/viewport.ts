import type { Point, Size } from '@duru/core/map/projection';

/** The heights that the header and the drawer cover. */
export interface MapInsets {
  top: number;
  bottom: number;
}

export interface Viewport extends Size {
  insets: MapInsets;
  /** The height that the header and the drawer leave uncovered. */
  visibleHeight: number;
  /** The middle of the uncovered part, where the camera looks. */
  center: Point;
}

const MIN_VISIBLE_HEIGHT = 120;
/** Keeps fitted markers clear of the edges and of the buttons. */
const FIT_PADDING = { horizontal: 68, vertical: 34 };

export function createViewport(size: Size, insets: MapInsets): Viewport {
  const visibleHeight = Math.max(MIN_VISIBLE_HEIGHT, size.height - insets.top - insets.bottom);
  const center = { x: size.width / 2, y: insets.top + visibleHeight / 2 };
  return { ...size, insets, visibleHeight, center };
}

export function getFitSize({ width, visibleHeight }: Viewport): Size {
  return {
    width: width - 2 * FIT_PADDING.horizontal,
    height: visibleHeight - 2 * FIT_PADDING.vertical,
  };
}
