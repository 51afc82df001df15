import { addDays } from '@duru/core/time/dates';
import { countNights, type RouteStop } from '@duru/core/trip/stop';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import Column from '../../components/Column';
import Icon from '../../components/Icon';
import Notice from '../../components/Notice';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLocale } from '../../i18n/use-locale';
import { useValueAfterPaint } from '../../lib/use-value-after-paint';
import { useAppNavigation } from '../../navigation/routes';
import { colors, radii, spacing } from '../../theme/tokens';
import LegLine from './LegLine';
import StopNumber from './StopNumber';
import { useRouteLegs } from './use-route-legs';

const FIRST_FRAME_STOP_COUNT = 4;

interface RouteTimelineProps {
  stops: readonly RouteStop[];
  startDate?: string | null;
  /** Selects seasonal connections. */
  month?: number;
  tripId?: string;
}

/** Stops with their dates, nights and the travel between them. Each opens its city's guide. */
export default function RouteTimeline({ stops, startDate, month, tripId }: RouteTimelineProps) {
  const { t } = useTranslation(['route', 'common']);
  const { formatDateRange, getCityName } = useLocale();
  const navigation = useAppNavigation();
  const { legs, isUnavailable } = useRouteLegs(
    stops.map(stop => stop.cityId),
    month,
  );

  const shownCount = useValueAfterPaint(Infinity, FIRST_FRAME_STOP_COUNT);

  const describeStay = ({ nights }: RouteStop, index: number) => {
    const startOffset = countNights(stops.slice(0, index));
    const endOffset = startOffset + nights;
    const period = startDate
      ? formatDateRange(addDays(startDate, startOffset), addDays(startDate, endOffset))
      : t('dayRange', { firstDay: startOffset + 1, lastDay: endOffset + 1 });
    return `${period} · ${t('common:nights', { count: nights })}`;
  };

  return (
    <>
      <View>
        {stops.slice(0, shownCount).map((stop, index) => (
          <Fragment key={index}>
            {index > 0 && <LegLine leg={legs[index - 1]} />}
            <Touchable
              testID="timeline-stop"
              style={styles.stop}
              onPress={() => navigation.navigate('CityGuide', { cityId: stop.cityId, tripId })}>
              <StopNumber index={index} />
              <Column gap="none" grows>
                <Text variant="heading">{getCityName(stop.cityId)}</Text>
                <Text>{describeStay(stop, index)}</Text>
              </Column>
              <Row gap="none">
                <Text variant="caption">{t('guide')}</Text>
                <Icon name="chevron-forward" size={16} color="secondary" />
              </Row>
            </Touchable>
          </Fragment>
        ))}
      </View>
      {isUnavailable && <Notice icon="cloud-offline-outline" message={t('legsUnavailable')} />}
    </>
  );
}

const styles = StyleSheet.create({
  stop: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
});
