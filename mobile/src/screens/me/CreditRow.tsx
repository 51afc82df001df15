import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { showErrorToast } from '../../lib/error-message';
import type { Credit } from './credits';

export default function CreditRow({ name, licence, url }: Credit) {
  const { t } = useTranslation('me');
  return (
    <Touchable role="link" onPress={() => void Linking.openURL(url).catch(showErrorToast)}>
      <Row>
        <Column gap="none" grows>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">{licence ?? t('about.publisherTerms')}</Text>
        </Column>
        <Icon name="open-outline" size={16} color="secondary" />
      </Row>
    </Touchable>
  );
}
