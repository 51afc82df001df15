import { sendRecoveryCode } from '@duru/core/api/recovery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useApiMutation } from '../../api/queries';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import type { ScreenProps } from '../../navigation/routes';
import { showToast } from '../../store/toast-store';
import CodeForm from './CodeForm';
import EmailForm from './EmailForm';
import { getRecoveryErrorMessage } from './recovery-error';

/** Protecting and recovering are the same two steps: the server knows which an address needs. */
export default function RecoveryScreen({ route }: ScreenProps<'ProtectTrips' | 'RecoverTrips'>) {
  const { t } = useTranslation('recovery');
  const { language } = useLocale();
  const currentEmail = route.params?.email;
  const [email, setEmail] = useState(currentEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const sending = useApiMutation(sendRecoveryCode, { onSuccess: () => setIsCodeSent(true) });

  const sendCode = (address: string) => {
    setEmail(address);
    sending.mutate({ body: { email: address, language } });
  };
  const resendCode = () =>
    sending.mutate(
      { body: { email, language } },
      { onSuccess: () => showToast({ message: t('resent') }) },
    );

  return (
    <Screen title={t(`${route.name}.title`)}>
      {sending.error && <Notice tone="danger" message={getRecoveryErrorMessage(sending.error)} />}
      {isCodeSent ? (
        <>
          <CodeForm email={email} />
          <Button
            variant="plain"
            isCompact
            label={t('resend')}
            isLoading={sending.isPending}
            onPress={resendCode}
          />
          <Button
            variant="plain"
            isCompact
            label={t('changeEmail')}
            onPress={() => setIsCodeSent(false)}
          />
        </>
      ) : (
        <>
          <Text variant="lead">
            {currentEmail
              ? t('alreadyProtected', { email: currentEmail })
              : t(`${route.name}.introduction`)}
          </Text>
          <EmailForm initialEmail={email} isSending={sending.isPending} onSubmit={sendCode} />
        </>
      )}
    </Screen>
  );
}
