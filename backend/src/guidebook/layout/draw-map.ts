import { LABEL_FONT_SIZE, LABEL_HEIGHT } from '@duru/core/map/labels';
import { createCityBackdrop, type CityBackdrop } from '@duru/core/map/map-content';
import type { MapShape, ShapeRole } from '@duru/core/map/shape';
import {
  buildStaticScene,
  type StaticScene,
  type StaticSceneOptions,
} from '@duru/core/map/static-scene';

import type { CityGuide } from '../guidebook-input';
import { toTransitMap } from '../../transit/network';
import { toDrawableText } from './fonts';
import { ANCHOR_FRACTIONS, type PageWriter } from './page-writer';
import { COLORS, CONTENT_WIDTH, PAGE, STYLES } from './theme';

/** Scenes are laid out for a screen, with labels too large for print. */
const PRINT_SCALE = 0.62;
const HOUSE_PATH = 'M0 -6L6.5 0H4.5V5H1.5V1.5H-1.5V5H-4.5V0H-6.5Z';
const MARKER_LABEL_STYLE = { ...STYLES.strong, size: LABEL_FONT_SIZE, lineHeight: 0 };
const ANNOTATION_STYLE = { ...STYLES.caption, size: LABEL_FONT_SIZE - 2, lineHeight: 0 };

const PRINT_PALETTE: Record<ShapeRole, string> = {
  water: '#D9E8F5',
  land: '#F6F5F1',
  border: '#B4B9C0',
  grid: '#E4E3DE',
  district: '#E3DFD3',
  park: '#BBDDB9',
  ring: '#CDD0D5',
  network: '#A9AFB8',
  station: '#8B929C',
  dot: '#8B929C',
  route: COLORS.accent,
  transit: COLORS.ink,
  walk: COLORS.ink,
};

function drawShape({ document }: PageWriter, shape: MapShape): void {
  const { role, path, strokeWidth, dash, color = PRINT_PALETTE[role], opacity = 1 } = shape;
  if (strokeWidth === undefined) {
    document.fillColor(color).path(path).fill();
    return;
  }
  document.save().lineWidth(strokeWidth).strokeColor(color, opacity);
  if (dash) {
    // pdfkit rejects a dash of length 0, which SVG draws as a dot.
    document.dash(Math.max(dash[0], 0.01), { space: dash[1] });
  }
  document.path(path).stroke().restore();
}

function drawSymbol(
  writer: PageWriter,
  { kind, badge, x, y, radius }: StaticScene['symbols'][number],
): void {
  if (kind === 'lodging') {
    writer.drawPin('', x, y, radius, COLORS.accent);
    writer.document.save().translate(x, y).path(HOUSE_PATH).fill(COLORS.paper).restore();
  } else if (radius > 0) {
    writer.drawPin(badge ?? '', x, y, radius, badge ? COLORS.ink : COLORS.muted);
  }
}

function drawLabel(
  writer: PageWriter,
  { label, markers, x, y }: StaticScene['symbols'][number],
): void {
  if (!label) {
    return;
  }
  const text = toDrawableText(label.text);
  const [anchorX, centerY] = [x + label.offsetX, y + label.offsetY];
  if (markers.length === 0) {
    writer.drawText(text, ANNOTATION_STYLE, anchorX, centerY, label.anchor);
    return;
  }
  // A pale plate keeps a marker's name legible over the lines.
  const width = writer.measureText(text, MARKER_LABEL_STYLE);
  const left = anchorX - width * ANCHOR_FRACTIONS[label.anchor];
  writer.document
    .save()
    .fillColor(PRINT_PALETTE.land, 0.8)
    .roundedRect(left - 2, centerY - LABEL_HEIGHT / 2, width + 4, LABEL_HEIGHT, 4)
    .fill()
    .restore();
  writer.drawText(text, MARKER_LABEL_STYLE, left, centerY);
}

function drawScaleBar(writer: PageWriter, { scaleBar, height }: StaticScene): void {
  writer.document
    .path(`M12 ${height - 16}v4h${scaleBar.width}v-4`)
    .lineWidth(1)
    .stroke(COLORS.body);
  writer.drawText(scaleBar.label, { ...STYLES.body, size: 10 }, 16, height - 28);
}

export function createBackdrop({ city, places, network }: CityGuide): CityBackdrop {
  return createCityBackdrop(city, places, network ? toTransitMap(network) : undefined);
}

/** Draws a map across the page at the cursor. `height` is in the page's points. */
export function drawMap(
  writer: PageWriter,
  { height, ...options }: Omit<StaticSceneOptions, 'width'>,
): void {
  const { document } = writer;
  const scene = buildStaticScene({
    ...options,
    width: CONTENT_WIDTH / PRINT_SCALE,
    height: height / PRINT_SCALE,
  });
  writer.ensureSpace(height);
  document.save().roundedRect(PAGE.margin, writer.y, CONTENT_WIDTH, height, 6).clip();
  document.translate(PAGE.margin, writer.y).scale(PRINT_SCALE).lineCap('round').lineJoin('round');
  scene.shapes.forEach(shape => drawShape(writer, shape));
  scene.symbols.forEach(symbol => drawSymbol(writer, symbol));
  scene.symbols.forEach(symbol => drawLabel(writer, symbol));
  drawScaleBar(writer, scene);
  document.restore();
  writer.y += height;
}
