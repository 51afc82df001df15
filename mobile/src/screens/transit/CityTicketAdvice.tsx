import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import PackGate from '../../components/PackGate';
import Section from '../../components/Section';
import TicketAdviceList from './TicketAdviceList';

interface CityTicketAdviceProps {
  trip: Trip;
}

/** The cheapest tickets for each stop or, without a pack, an offer of one. It does not scroll. */
export default function CityTicketAdvice({ trip }: CityTicketAdviceProps) {
  const { t } = useTranslation('transit', { keyPrefix: 'advice' });
  return (
    <Section title={t('title')}>
      <PackGate requiredKind="self" title={t('locked')} message={t('lockedHint')}>
        <TicketAdviceList trip={trip} />
      </PackGate>
    </Section>
  );
}
