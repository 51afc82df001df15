import type { Booking } from '@duru/core/trip/booking';

import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useAppNavigation } from '../../navigation/routes';
import { BOOKING_ICONS } from '../bookings/booking-icons';
import AdviceBadge from './AdviceBadge';

interface BookNextRowProps {
  booking: Booking;
}

export default function BookNextRow({ booking }: BookNextRowProps) {
  const navigation = useAppNavigation();
  const { id: bookingId, tripId, title, type } = booking;
  return (
    <Touchable onPress={() => navigation.navigate('EditBooking', { tripId, bookingId })}>
      <Row gap="md">
        <Icon name={BOOKING_ICONS[type]} />
        <Column gap="xs" grows>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          <AdviceBadge booking={booking} />
        </Column>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Touchable>
  );
}
