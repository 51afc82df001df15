import type { Trip } from '@duru/core/trip/trip';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import BackButton from '../../components/BackButton';
import IconButton from '../../components/IconButton';
import TitlePill from '../../components/TitlePill';
import { useWaitingLabel } from '../sync/use-waiting-label';
import TripToolsSheet from './TripToolsSheet';
import { useTripDatesLabel } from './use-trip-dates-label';

interface TripHeaderProps {
  trip: Trip;
}

function TripHeader({ trip }: TripHeaderProps) {
  const { t } = useTranslation('trip');
  const datesLabel = useTripDatesLabel(trip);
  const waitingLabel = useWaitingLabel(trip.id);
  const [areToolsOpen, setAreToolsOpen] = useState(false);

  return (
    <>
      <BackButton variant="floating" />
      <TitlePill
        title={trip.title}
        subtitle={waitingLabel ?? datesLabel}
        subtitleIcon={waitingLabel ? 'cloud-upload-outline' : undefined}
      />
      <IconButton
        variant="floating"
        icon="grid-outline"
        label={t('tools')}
        onPress={() => setAreToolsOpen(true)}
      />
      {areToolsOpen && <TripToolsSheet tripId={trip.id} onClose={() => setAreToolsOpen(false)} />}
    </>
  );
}

export default memo(TripHeader);
