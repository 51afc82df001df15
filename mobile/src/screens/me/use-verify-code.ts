import { recoverAccount, verifyEmail, type Verification } from '@duru/core/api/recovery';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices, type Services } from '../../lib/services';
import { showToast } from '../../store/toast-store';

async function signInWithCode({ api, session }: Services, body: Verification) {
  const { account, token, outcome } = await api.call(recoverAccount, { body });
  await session.signIn({ accountId: account.id, token });
  return outcome === 'protected' ? 'created' : outcome;
}

async function protectAccount({ api, session, queryClient }: Services, body: Verification) {
  const { account, outcome } = await api.call(verifyEmail, { body });
  await session.updateAccountId(account.id);
  void queryClient.invalidateQueries();
  return outcome;
}

export function useVerifyCode() {
  const { t } = useTranslation('recovery');
  const services = useServices();
  return useMutation({
    mutationFn: async (verification: Verification) =>
      services.session.getToken()
        ? protectAccount(services, verification)
        : signInWithCode(services, verification),
    onSuccess: outcome => showToast({ message: t(`outcome.${outcome}`) }),
  });
}
