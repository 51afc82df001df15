import type { MapSymbol } from '@duru/core/map/symbols';
import type { TFunction } from 'i18next';

/** Equal for two symbols that are drawn alike. */
export function getAppearanceKey({
  id,
  kind,
  radius,
  badge,
  isSelected,
  label,
}: MapSymbol): string {
  return [id, kind, radius, badge, isSelected, label?.text, label?.offsetX, label?.offsetY].join();
}

export function getAccessibleName({ kind, name, markers }: MapSymbol, t: TFunction<'map'>): string {
  return kind === 'cluster' ? t('cluster', { name, total: markers.length }) : name;
}
