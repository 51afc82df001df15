import type { Reason } from '@duru/core/api/matching';
import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

interface ReasonRowProps {
  reason: Reason;
}

export default function ReasonRow({ reason: { kind, cityIds } }: ReasonRowProps) {
  const { t } = useTranslation('results');
  const { getCityName } = useLocale();
  const isWarning = kind === 'off_season' || kind === 'rushed';
  return (
    <Row>
      <Icon
        name={isWarning ? 'alert-circle-outline' : 'checkmark'}
        size={16}
        color={isWarning ? 'warning' : 'success'}
      />
      <Text color={isWarning ? 'warning' : 'body'} grows>
        {t(`reason.${kind}`, { cities: cityIds.map(getCityName).join(', ') })}
      </Text>
    </Row>
  );
}
