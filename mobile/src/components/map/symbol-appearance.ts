import type { MapSymbol } from '@duru/core/map/symbols';
import type { TFunction } from 'i18next';

/** Equal for two symbols that are drawn alike. */
export function getAppearanceKey(symbol: MapSymbol): string {
  const { id, kind, radius, badge, isSelected, isMinor, label } = symbol;
  const labelParts = [label?.text, label?.offsetX, label?.offsetY];
  return [id, kind, radius, badge, isSelected, isMinor, ...labelParts].join();
}

export function getAccessibleName({ kind, name, markers }: MapSymbol, t: TFunction<'map'>): string {
  return kind === 'cluster' ? t('cluster', { name, total: markers.length }) : name;
}
