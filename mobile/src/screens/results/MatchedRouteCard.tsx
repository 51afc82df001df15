import type { MatchedRoute } from '@duru/core/api/matching';
import { countNights } from '@duru/core/trip/stop';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Badge from '../../components/Badge';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import Icon from '../../components/Icon';
import RouteThumbnail from '../../components/map/RouteThumbnail';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import { colors, spacing } from '../../theme/tokens';
import ReasonRow from './ReasonRow';

/** A rough cost should not look exact. */
const COST_PRECISION_KRW = 10_000;

interface MatchedRouteCardProps {
  route: MatchedRoute;
  isBest: boolean;
  travellers: number;
  onPick: () => void;
}

export default function MatchedRouteCard({
  route,
  isBest,
  travellers,
  onPick,
}: MatchedRouteCardProps) {
  const { t } = useTranslation(['results', 'common']);
  const { formatDuration, formatKrw, getCityName } = useLocale();
  const { stops, variant, travelMin, fitsBudget } = route;
  const costKrw = Math.round(route.typicalCostKrw / COST_PRECISION_KRW) * COST_PRECISION_KRW;
  const facts = [
    t('common:nights', { count: countNights(stops) }),
    travelMin > 0 ? t('travelTime', { duration: formatDuration(travelMin) }) : t('noTravel'),
  ];

  return (
    <Card testID="route-card" style={styles.card}>
      <RouteThumbnail stops={stops} height={150} hasLabels />
      <Row wraps gap="xs">
        {variant && <Badge label={t(`variant.${variant}`)} />}
        {isBest && !variant && <Badge label={t('bestMatch')} />}
        <Badge tone="neutral" label={t(`source.${route.isComposed ? 'composed' : route.source}`)} />
      </Row>
      <Column gap="xs">
        <Row wraps gap="xs">
          {stops.map((stop, index) => (
            <Row key={index} gap="xs" style={styles.stop}>
              <Text variant="heading">{getCityName(stop.cityId)}</Text>
              <Text variant="caption">{t('common:nights', { count: stop.nights })}</Text>
              {index < stops.length - 1 && (
                <Icon name="chevron-forward" size={14} color="secondary" />
              )}
            </Row>
          ))}
        </Row>
        <Text>{facts.join(' · ')}</Text>
      </Column>
      <Column gap="xs">
        {route.reasons.map(reason => (
          <ReasonRow key={reason.kind} reason={reason} />
        ))}
      </Column>
      <Column gap="none" style={styles.cost}>
        <Row wraps>
          <Text variant="subtitle">{t('typicalCost', { amount: formatKrw(costKrw) })}</Text>
          {fitsBudget === true && <Badge tone="success" label={t('fitsBudget')} />}
          {fitsBudget === false && <Badge tone="warning" label={t('overBudget')} />}
        </Row>
        <Text variant="caption">
          {t('typicalCostHint', { travellers: t('common:travellers', { count: travellers }) })}
        </Text>
      </Column>
      <Button isCompact label={t('pick')} onPress={onPick} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  stop: { maxWidth: '100%' },
  cost: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.border },
});
