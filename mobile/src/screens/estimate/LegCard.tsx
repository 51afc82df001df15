import { getChosenLegOption } from '@duru/core/estimate/choices';
import { createLegBookings, type BookingContext } from '@duru/core/estimate/option-bookings';
import { isAirportTransfer, type Leg } from '@duru/core/estimate/options';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Card from '../../components/Card';
import Column from '../../components/Column';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { spacing } from '../../theme/tokens';
import AddToBookings from './AddToBookings';
import CardActions from './CardActions';
import { useChooseOptions } from './estimate-queries';
import LegOptionTile from './LegOptionTile';
import type { EstimateSectionProps } from './section-props';
import SiteLink from './SiteLink';

interface LegCardProps extends EstimateSectionProps {
  leg: Leg;
}

export default function LegCard({ trip, estimate, leg }: LegCardProps) {
  const { t } = useTranslation('estimate');
  const { formatDateWithWeekday, getCityName } = useLocale();
  const chooseOptions = useChooseOptions(estimate);
  const chosenOption = getChosenLegOption(leg, estimate.choices);
  const { segments, changes } = chosenOption;
  const changeCities = segments.slice(1).map(segment => getCityName(segment.fromCityId));
  // A change within a segment is at a junction that has no name in the catalogue.
  const changesText =
    changes === changeCities.length
      ? t('leg.changeAt', { cities: changeCities.join(', ') })
      : t('leg.changes', { count: changes });
  const urlsByOperator = new Map(segments.map(segment => [segment.operatorName, segment.url]));
  const details = [
    formatDateWithWeekday(leg.date),
    isAirportTransfer(leg) && t('leg.airportTransfer'),
    changes === 0 ? t('leg.direct') : changesText,
    t('leg.priceUnit'),
  ];
  const createBookings = (context: BookingContext) =>
    createLegBookings(leg, chosenOption, context).map(booking => ({
      ...booking,
      note: t('leg.bookingNote'),
    }));

  return (
    <Card testID="leg">
      <Column gap="none">
        <Text variant="heading">
          {getCityName(leg.fromCityId)} → {getCityName(leg.toCityId)}
        </Text>
        <Text variant="caption">{details.filter(Boolean).join(' · ')}</Text>
      </Column>
      <Row wraps style={styles.options}>
        {leg.options.map(option => (
          <LegOptionTile
            key={option.kind}
            option={option}
            isSelected={option === chosenOption}
            onSelect={() => chooseOptions({ legKinds: { [leg.id]: option.kind } })}
          />
        ))}
      </Row>
      {chosenOption.kind === 'night_train' && (
        <Text variant="caption" color="success">
          {t('leg.replacesNight', { city: getCityName(leg.toCityId) })}
        </Text>
      )}
      <CardActions>
        <Row wraps style={styles.links}>
          {[...urlsByOperator].map(
            ([name, url]) => url && <SiteLink key={name} name={name} url={url} />,
          )}
        </Row>
        <AddToBookings trip={trip} estimate={estimate} createBookings={createBookings} />
      </CardActions>
    </Card>
  );
}

const styles = StyleSheet.create({
  links: { flexShrink: 1, columnGap: spacing.lg, rowGap: spacing.none },
  options: { alignItems: 'stretch' },
});
