import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { showErrorToast } from '../../lib/error-message';
import CardAction from './CardAction';

interface SiteLinkProps {
  /** The carrier or operator. */
  name: string;
  url: string;
  label?: string;
}

export default function SiteLink({ name, url, label = name }: SiteLinkProps) {
  const { t } = useTranslation('estimate');
  return (
    <CardAction
      role="link"
      aria-label={t('siteOf', { name })}
      icon="open-outline"
      color="secondary"
      label={label}
      onPress={() => void Linking.openURL(url).catch(showErrorToast)}
    />
  );
}
