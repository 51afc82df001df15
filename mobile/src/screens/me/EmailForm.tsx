import { sendRecoveryCode } from '@duru/core/api/recovery';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import DiscardGuard from '../../components/DiscardGuard';
import FormTextField from '../../components/FormTextField';

const resolver = zodResolver(sendRecoveryCode.body.pick({ email: true }));

interface EmailFormProps {
  initialEmail: string;
  isSending: boolean;
  onSubmit: (email: string) => void;
}

export default function EmailForm({ initialEmail, isSending, onSubmit }: EmailFormProps) {
  const { t } = useTranslation('recovery');
  const { control, handleSubmit, formState } = useForm({
    resolver,
    defaultValues: { email: initialEmail },
  });
  const submitForm = handleSubmit(({ email }) => onSubmit(email));

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label={t('email.label')}
        hint={t('email.hint')}
        invalidMessage={t('email.invalid')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button label={t('sendCode')} isLoading={isSending} onPress={() => void submitForm()} />
      <DiscardGuard isDirty={formState.isDirty} isSaved={false} />
    </>
  );
}
