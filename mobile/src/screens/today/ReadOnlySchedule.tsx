import type { DayRow } from '@duru/core/trip/day-rows';
import type { TripDay } from '@duru/core/trip/days';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Section from '../../components/Section';
import { useAppNavigation } from '../../navigation/routes';
import DayRowView from '../days/DayRowView';

interface ReadOnlyScheduleProps {
  tripId: string;
  tripDay: TripDay;
  rows: readonly DayRow[];
}

export default memo(function ReadOnlySchedule({ tripId, tripDay, rows }: ReadOnlyScheduleProps) {
  const { t } = useTranslation('today');
  const navigation = useAppNavigation();
  const { day, stop } = tripDay;
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button } as const;
  return (
    <>
      <View>
        <Section title={t('schedule')} />
        {rows.map(row => (
          <DayRowView key={row.key} row={row} />
        ))}
      </View>
      {!rows.some(({ entry }) => entry.kind === 'item' || entry.kind === 'booking') && (
        <Notice icon="map-outline" message={t('emptyDay')} />
      )}
      <Row wraps>
        <Button
          {...buttonProps}
          icon="create-outline"
          label={t('editDay')}
          onPress={() => navigation.navigate('Trip', { tripId, panel: 'days', day })}
        />
        <Button
          {...buttonProps}
          icon="book-outline"
          label={t('cityGuide')}
          onPress={() => navigation.navigate('CityGuide', { cityId: stop.cityId, tripId, day })}
        />
        <Button
          {...buttonProps}
          icon="ticket-outline"
          label={t('allBookings')}
          onPress={() => navigation.navigate('Trip', { tripId, panel: 'bookings' })}
        />
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
