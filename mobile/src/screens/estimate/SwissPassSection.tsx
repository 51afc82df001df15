import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import Card from '../../components/Card';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import type { EstimateSectionProps } from './section-props';

export default function SwissPassSection({ estimate }: EstimateSectionProps) {
  const { t } = useTranslation('estimate');
  const { formatKrw } = useLocale();
  const { swissPass, ticketsKrw, savingKrw } = estimate.passComparison;
  const isPassCheaper = savingKrw > 0;
  return (
    <Section title={t('swissPass.title')}>
      {swissPass ? (
        <Card>
          <Badge
            tone={isPassCheaper ? 'success' : 'accent'}
            label={t(isPassCheaper ? 'swissPass.passSaves' : 'swissPass.ticketsSave', {
              amount: formatKrw(Math.abs(savingKrw)),
            })}
          />
          <Row>
            <Text grows>{t('swissPass.tickets')}</Text>
            <Text variant="strong">{formatKrw(ticketsKrw)}</Text>
          </Row>
          <Row>
            <Text grows>{t(`swissPass.${swissPass.kind}`, { days: swissPass.days })}</Text>
            <Text variant="strong">{formatKrw(ticketsKrw - savingKrw)}</Text>
          </Row>
          <Text variant="caption">{t('swissPass.scope')}</Text>
        </Card>
      ) : (
        <Text>{t('swissPass.notNeeded')}</Text>
      )}
    </Section>
  );
}
