import { getMe } from '@duru/core/api/accounts';
import { hasActivePack, type PackKind } from '@duru/core/api/packs';

import { useCachedQuery } from './queries';

export function useMe() {
  return useCachedQuery(getMe, {});
}

/** Only decides what to show. The server enforces entitlements. */
export function useHasPack(requiredKind: PackKind): boolean {
  return hasActivePack(useMe().data?.packs ?? [], requiredKind, new Date());
}
