import { useTranslation } from 'react-i18next';

import Screen from '../../components/Screen';
import TripGate from '../../components/TripGate';
import type { ScreenProps } from '../../navigation/routes';
import { useAccountId } from '../../store/session-hooks';
import LeaveTrip from './LeaveTrip';
import LinkSections from './LinkSections';
import MemberList from './MemberList';

export default function ShareScreen({ route }: ScreenProps<'Share'>) {
  const { t } = useTranslation('trip');
  const accountId = useAccountId();
  return (
    <TripGate tripId={route.params.tripId}>
      {trip => (
        <Screen title={t('tool.Share.title')}>
          <MemberList trip={trip} />
          {trip.ownerId === accountId ? <LinkSections trip={trip} /> : <LeaveTrip trip={trip} />}
        </Screen>
      )}
    </TripGate>
  );
}
