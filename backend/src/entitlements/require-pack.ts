import type { PackKind } from '@duru/core/api/packs';

import type { Caller } from '../accounts/caller';
import { ApiError } from '../http/api-error';

const PACK_NAMES = { self: 'Self Pack', ai: 'AI Self Pack' } as const;

export function requirePack({ packKind }: Caller, requiredKind: PackKind): void {
  if (packKind !== requiredKind && packKind !== 'ai') {
    const message = `This call needs an active ${PACK_NAMES[requiredKind]}`;
    throw new ApiError('pack_required', message, { requiredKind });
  }
}
