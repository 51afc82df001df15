import type { PackKind } from '@duru/core/api/packs';
import { LABELS } from '@duru/core/text/labels';

import type { Caller } from '../accounts/caller';
import { ApiError } from '../http/api-error';

export function requirePack({ packKind }: Caller, requiredKind: PackKind): void {
  if (packKind !== requiredKind && packKind !== 'ai') {
    const message = `This call needs an active ${LABELS.en.packName[requiredKind]}`;
    throw new ApiError('pack_required', message, { requiredKind });
  }
}
