import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { useAppNavigation } from '../../navigation/routes';
import { useTrips } from '../../store/trip-hooks';

export default function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen title={t('tab.Home')} hasBackButton={false}>
      {useTrips().map(trip => (
        <Card
          key={trip.id}
          testID={`trip-card-${trip.id}`}
          onPress={() => navigation.navigate('Trip', { tripId: trip.id })}>
          <Text variant="heading">{trip.title}</Text>
        </Card>
      ))}
    </Screen>
  );
}
