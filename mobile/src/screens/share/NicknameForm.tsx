import { nicknameFieldsSchema } from '@duru/core/api/sharing';
import { LIMITS } from '@duru/core/limits';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import Notice from '../../components/Notice';
import { getErrorMessage } from '../../lib/error-message';

const resolver = zodResolver(nicknameFieldsSchema);

interface NicknameFormProps {
  initialNickname: string | null;
  submitLabel: string;
  mutation: { isPending: boolean; error: Error | null };
  onSubmit: (fields: { nickname: string }) => void;
}

export default function NicknameForm({
  initialNickname,
  submitLabel,
  mutation,
  onSubmit,
}: NicknameFormProps) {
  const { t } = useTranslation('share');
  const defaultValues = { nickname: initialNickname ?? '' };
  const { control, handleSubmit } = useForm({ resolver, defaultValues });
  const submitForm = handleSubmit(fields => onSubmit(fields));
  return (
    <>
      <FormTextField
        control={control}
        name="nickname"
        label={t('nickname.label')}
        hint={t('nickname.hint')}
        invalidMessage={t('nickname.invalid', LIMITS)}
        maxLength={LIMITS.nicknameLength}
        autoCorrect={false}
        returnKeyType="done"
      />
      {mutation.error && <Notice tone="danger" message={getErrorMessage(mutation.error)} />}
      <Button
        label={submitLabel}
        isLoading={mutation.isPending}
        onPress={() => void submitForm()}
      />
    </>
  );
}
