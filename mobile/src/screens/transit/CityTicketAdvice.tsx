import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import { useHasPack, useMe } from '../../api/account-queries';
import EmptyState from '../../components/EmptyState';
import QueryView from '../../components/QueryView';
import Section from '../../components/Section';
import { useAppNavigation } from '../../navigation/routes';
import TicketAdviceList from './TicketAdviceList';

interface CityTicketAdviceProps {
  trip: Trip;
}

/** The cheapest tickets for each stop or, without a pack, an offer of one. It does not scroll. */
export default function CityTicketAdvice({ trip }: CityTicketAdviceProps) {
  const { t } = useTranslation('transit', { keyPrefix: 'advice' });
  const navigation = useAppNavigation();
  const accountQuery = useMe();
  const hasPack = useHasPack('self');
  const openPacks = () => navigation.navigate('Packs', { requiredKind: 'self' });
  return (
    <Section title={t('title')}>
      <QueryView query={accountQuery}>
        {() =>
          hasPack ? (
            <TicketAdviceList trip={trip} />
          ) : (
            <EmptyState
              icon="lock-closed-outline"
              title={t('locked')}
              message={t('lockedHint')}
              action={{ label: t('seePacks'), onPress: openPacks }}
            />
          )
        }
      </QueryView>
    </Section>
  );
}
