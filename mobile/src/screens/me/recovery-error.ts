import i18next from 'i18next';

import { hasErrorCode } from '../../api/api-error';
import { getErrorMessage } from '../../lib/error-message';

const RECOVERY_ERROR_CODES = ['invalid_code', 'rate_limited', 'unavailable'] as const;

export function getRecoveryErrorMessage(error: unknown): string {
  const code = RECOVERY_ERROR_CODES.find(candidate => hasErrorCode(error, candidate));
  return code ? i18next.t(`error.${code}`, { ns: 'recovery' }) : getErrorMessage(error);
}
