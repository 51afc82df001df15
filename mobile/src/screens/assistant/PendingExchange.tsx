import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import Row from '../../components/Row';
import Text from '../../components/Text';
import { colors } from '../../theme/tokens';
import ExchangeLayout from './ExchangeLayout';

interface PendingExchangeProps {
  text: string;
}

export default function PendingExchange({ text }: PendingExchangeProps) {
  const { t } = useTranslation('assistant');
  return (
    <ExchangeLayout text={text}>
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={colors.secondary} />
        <Text color="secondary">{t('waiting')}</Text>
      </Row>
    </ExchangeLayout>
  );
}
