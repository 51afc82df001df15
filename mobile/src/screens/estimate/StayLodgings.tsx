import {
  getChosenLodging,
  listLodgingOptions,
  type LodgingStay,
} from '@duru/core/estimate/choices';
import { createLodgingBooking } from '@duru/core/estimate/option-bookings';
import type { LodgingOption } from '@duru/core/estimate/options';
import { computeStayKrw } from '@duru/core/estimate/total';
import { computeDistanceKm } from '@duru/core/geo/distance';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Column from '../../components/Column';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { getCity } from '../../lib/cities';
import { spacing } from '../../theme/tokens';
import AddToBookings from './AddToBookings';
import { useChooseOptions } from './estimate-queries';
import OptionCard from './OptionCard';
import OptionHeading from './OptionHeading';
import type { EstimateSectionProps } from './section-props';

interface StayLodgingsProps extends EstimateSectionProps {
  stay: LodgingStay;
  isOnMap: boolean;
  onToggleMap: () => void;
}

export default function StayLodgings({
  trip,
  estimate,
  stay,
  isOnMap,
  onToggleMap,
}: StayLodgingsProps) {
  const { t } = useTranslation(['estimate', 'common']);
  const { formatDateRange, formatDistance, formatKrw, getName } = useLocale();
  const chooseOptions = useChooseOptions(estimate);
  const { stop, nights } = stay;
  const city = getCity(stop.cityId);

  function renderLodging(lodging: LodgingOption, index: number) {
    const dormBedKrw = estimate.usesDormBeds ? lodging.dormBedKrw : null;
    const stayKrw = computeStayKrw({ ...lodging, nights }, estimate);
    const details = [
      t(`lodging.${lodging.kind}`),
      lodging.rating !== null && t('lodging.stars', { stars: lodging.rating }),
      t('lodging.fromCentre', { distance: formatDistance(computeDistanceKm(city, lodging)) }),
    ];
    return (
      <OptionCard
        key={index}
        testID="lodging-option"
        isSelected={lodging === getChosenLodging(estimate, stop.id)}
        onSelect={() => chooseOptions({ lodgingIndexes: { [stop.id]: index } })}
        actions={
          <>
            <Text style={styles.stayTotal}>
              {t('lodging.stayTotal', { amount: formatKrw(stayKrw) })}
            </Text>
            <AddToBookings
              trip={trip}
              estimate={estimate}
              createBookings={context => [createLodgingBooking(lodging, stay, context)]}
            />
          </>
        }>
        <OptionHeading
          name={lodging.name}
          priceKrw={dormBedKrw ?? lodging.nightlyKrw}
          priceUnit={t(dormBedKrw === null ? 'lodging.roomUnit' : 'lodging.bedUnit')}>
          <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
        </OptionHeading>
      </OptionCard>
    );
  }

  return (
    <Column gap="sm">
      <SplitRow
        trailing={
          <Button
            variant="secondary"
            isCompact
            icon="map-outline"
            label={t(
              isOnMap && estimate.stops.length > 1 ? 'lodging.showRoute' : 'lodging.showOnMap',
            )}
            onPress={onToggleMap}
          />
        }>
        <Text variant="subtitle">{getName(city)}</Text>
        <Text variant="caption">
          {formatDateRange(stay.checkInDate, stay.checkOutDate)} ·{' '}
          {t('common:nights', { count: nights })}
        </Text>
      </SplitRow>
      {listLodgingOptions(estimate, stop.id).map(renderLodging)}
    </Column>
  );
}

const styles = StyleSheet.create({
  stayTotal: { paddingVertical: spacing.sm },
});
