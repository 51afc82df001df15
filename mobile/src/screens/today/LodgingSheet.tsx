import type { Booking } from '@duru/core/trip/booking';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Section from '../../components/Section';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';

const FIELDS = ['address', 'confirmationCode'] as const;

interface LodgingSheetProps {
  lodging: Booking;
  onClose: () => void;
}

/** A lodging in type that a driver or a receptionist can read at arm's length. */
export default function LodgingSheet({ lodging, onClose }: LodgingSheetProps) {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const editLodging = () => {
    onClose();
    navigation.navigate('EditBooking', { tripId: lodging.tripId, bookingId: lodging.id });
  };

  return (
    <Sheet title={t('lodgingSheetTitle')} onClose={onClose}>
      <Text variant="hero" selectable>
        {lodging.title}
      </Text>
      {FIELDS.map(field => (
        <Section key={field} title={t(`${field}.label`)}>
          {lodging[field] ? (
            <Text variant="hero" selectable>
              {lodging[field]}
            </Text>
          ) : (
            <Button
              variant="secondary"
              icon="add"
              label={t(`${field}.add`)}
              onPress={editLodging}
            />
          )}
        </Section>
      ))}
    </Sheet>
  );
}
