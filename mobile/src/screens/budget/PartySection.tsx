import { countRooms, TRAVELLERS_PER_ROOM } from '@duru/core/estimate/total';
import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

import AgesEditor from '../../components/AgesEditor';
import CheckRow from '../../components/CheckRow';
import Row from '../../components/Row';
import Section from '../../components/Section';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import { useEditTrip } from '../../store/trip-hooks';

interface PartySectionProps {
  trip: Trip;
}

export default function PartySection({ trip }: PartySectionProps) {
  const { t } = useTranslation('budget');
  const editTrip = useEditTrip(trip.id);
  return (
    <Section title={t('party.title')}>
      <AgesEditor trip={trip} />
      <Row>
        <Text variant="lead" color="heading" grows>
          {t('party.rooms')}
        </Text>
        <Stepper
          label={t('party.rooms')}
          value={countRooms(trip)}
          min={1}
          max={trip.travellers}
          onChange={roomCount => editTrip([{ type: 'updateTrip', changes: { roomCount } }])}
        />
      </Row>
      {trip.travellers > countRooms(trip) * TRAVELLERS_PER_ROOM && (
        <Text variant="caption">{t('party.extraBeds')}</Text>
      )}
      <CheckRow
        label={t('party.dormBeds')}
        hint={t('party.dormBedsHint')}
        isChecked={trip.usesDormBeds}
        onChange={usesDormBeds => editTrip([{ type: 'updateTrip', changes: { usesDormBeds } }])}
      />
    </Section>
  );
}
