import { RECOVERY_CODE, verifyEmail } from '@duru/core/api/recovery';
import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import CheckRow from '../../components/CheckRow';
import DiscardGuard from '../../components/DiscardGuard';
import FormTextField from '../../components/FormTextField';
import Text from '../../components/Text';
import { getRecoveryErrorMessage } from './recovery-error';
import { useVerifyCode } from './use-verify-code';

const resolver = zodResolver(verifyEmail.body);

interface CodeFormProps {
  email: string;
}

export default function CodeForm({ email }: CodeFormProps) {
  const { t } = useTranslation('recovery');
  const verification = useVerifyCode();
  const { control, handleSubmit, setError, formState } = useForm({
    resolver,
    defaultValues: { email, code: '', signsOutOtherDevices: false },
  });
  const submitForm = handleSubmit(values =>
    verification.mutate(values, { onError: () => setError('code', { type: 'server' }) }),
  );
  const isRefused = formState.errors.code?.type === 'server';

  return (
    <>
      <Text variant="lead">{t('codeSent', { email })}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('code.label')}
        hint={t('code.hint', RECOVERY_CODE)}
        invalidMessage={
          isRefused ? getRecoveryErrorMessage(verification.error) : t('code.invalid', RECOVERY_CODE)
        }
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onSubmitEditing={() => void submitForm()}
      />
      <Controller
        control={control}
        name="signsOutOtherDevices"
        render={({ field }) => (
          <CheckRow
            label={t('signOut.label')}
            hint={t('signOut.hint')}
            isChecked={field.value === true}
            onChange={field.onChange}
          />
        )}
      />
      <Button
        label={t('confirm')}
        isLoading={verification.isPending}
        onPress={() => void submitForm()}
      />
      <DiscardGuard isDirty={!verification.isPending} isSaved={verification.isSuccess} />
    </>
  );
}
