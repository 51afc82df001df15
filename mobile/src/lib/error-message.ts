import i18next from 'i18next';

import { hasErrorCode } from '../api/api-error';
import { showToast } from '../store/toast-store';

const EXPLAINED_CODES = [
  'offline',
  'daily_cap',
  'rate_limited',
  'link_revoked',
  'pack_required',
  'owner_only',
] as const;

export function getErrorMessage(error: unknown): string {
  const code = EXPLAINED_CODES.find(candidate => hasErrorCode(error, candidate));
  return i18next.t(`error.${code ?? 'unknown'}`);
}

export function showErrorToast(error: unknown): void {
  showToast({ message: getErrorMessage(error), isError: true });
}
