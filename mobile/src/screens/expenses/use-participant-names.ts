import { listParticipants } from '@duru/core/expenses/participants';
import type { Trip } from '@duru/core/trip/trip';
import { useTranslation } from 'react-i18next';

export function useParticipantNames(trip: Trip): (participantId: string) => string {
  const { t } = useTranslation('ages');
  const participants = listParticipants(trip);
  return participantId => {
    const index = participants.findIndex(({ id }) => id === participantId);
    const name = participants[index]?.name ?? '';
    return name === '' ? t('traveller', { number: index + 1 }) : name;
  };
}
