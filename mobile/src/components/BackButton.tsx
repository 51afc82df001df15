import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../navigation/routes';
import IconButton from './IconButton';

interface BackButtonProps {
  variant?: 'plain' | 'floating';
}

export default function BackButton({ variant }: BackButtonProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <IconButton
      icon="arrow-back"
      label={t('back')}
      variant={variant}
      onPress={() => navigation.goBack()}
    />
  );
}
