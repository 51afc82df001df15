import { extractLinkToken } from '@duru/core/sharing/link-token';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import Button from '../../components/Button';
import FormTextField from '../../components/FormTextField';
import Text from '../../components/Text';

const resolver = zodResolver(
  z.object({ code: z.string().transform(extractLinkToken).pipe(z.string()) }),
);

interface InviteCodeFormProps {
  onSubmit: (token: string) => void;
}

export default function InviteCodeForm({ onSubmit }: InviteCodeFormProps) {
  const { t } = useTranslation('share');
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { code: '' } });
  const submitCode = handleSubmit(({ code }) => onSubmit(code));
  return (
    <>
      <Text variant="lead">{t('join.intro')}</Text>
      <FormTextField
        control={control}
        name="code"
        label={t('join.code')}
        hint={t('join.codeHint')}
        invalidMessage={t('join.invalidCode')}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        multiline
      />
      <Button label={t('join.find')} onPress={() => void submitCode()} />
    </>
  );
}
