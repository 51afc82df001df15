import type { TripDay } from '@duru/core/trip/days';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Row from '../../components/Row';
import { useLocale } from '../../i18n/use-locale';
import { useAppNavigation } from '../../navigation/routes';

interface DayActionsProps {
  tripId: string;
  tripDay: TripDay;
}

/** The ways to add to a day. */
export default function DayActions({ tripId, tripDay }: DayActionsProps) {
  const { t } = useTranslation('days');
  const { getCityName } = useLocale();
  const navigation = useAppNavigation();
  const { day, segments } = tripDay;
  return (
    <Row wraps>
      {segments.map(({ stop }) => (
        <Button
          key={stop.id}
          variant="secondary"
          isCompact
          icon="book-outline"
          label={t('openGuide', { city: getCityName(stop.cityId) })}
          style={styles.button}
          onPress={() => navigation.navigate('CityGuide', { cityId: stop.cityId, tripId, day })}
        />
      ))}
      <Button
        variant="secondary"
        isCompact
        icon="location-outline"
        label={t('addOwnPlace')}
        style={styles.button}
        onPress={() => navigation.navigate('EditItem', { tripId, day })}
      />
      <Button
        variant="secondary"
        isCompact
        icon="sparkles-outline"
        label={t('planWithAssistant')}
        style={styles.button}
        onPress={() =>
          navigation.navigate('Assistant', { tripId, text: t('planRequest', { day }) })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
