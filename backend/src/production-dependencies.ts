import { loadCatalogue } from './catalogue/load-catalogue';
import { systemClock } from './clock';
import type { ServerDependencies } from './dependencies.module';
import type { Settings } from './settings/settings';

export function createProductionDependencies(settings: Settings): ServerDependencies {
  const catalogue = loadCatalogue();
  return {
    settings,
    catalogue,
    clock: systemClock,
    receiptVerifiers: new Map(),
  };
}
