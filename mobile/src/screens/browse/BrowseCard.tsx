import type { BrowseItem } from '@duru/core/api/browse';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import Column from '../../components/Column';
import RouteThumbnail from '../../components/map/RouteThumbnail';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { useLocale } from '../../i18n/use-locale';
import { useAppNavigation } from '../../navigation/routes';
import { spacing } from '../../theme/tokens';
import { useBrowseItem } from './use-browse-item';

const THUMBNAIL_HEIGHT = 150;

interface BrowseCardProps {
  item: BrowseItem;
}

function BrowseCard({ item }: BrowseCardProps) {
  const { t } = useTranslation('browse');
  const { formatKrw, getCityName } = useLocale();
  const navigation = useAppNavigation();
  const { title, facts, estimate, copyRoute } = useBrowseItem(item);
  const route = item.stops
    .map(({ cityId, nights }) => t('stop', { city: getCityName(cityId), nights }))
    .join(' → ');

  return (
    <Card style={styles.card}>
      <Touchable
        testID="browse-card"
        style={styles.summary}
        onPress={() => navigation.navigate('BrowseDetail', { item })}>
        <RouteThumbnail stops={item.stops} height={THUMBNAIL_HEIGHT} hasLabels />
        <Column gap="xs">
          <Text variant="label" color="accent">
            {facts}
          </Text>
          <Text variant="subtitle">{title}</Text>
          <Text numberOfLines={2}>{route}</Text>
        </Column>
        {estimate && (
          <Row wraps>
            <Text variant="title">{formatKrw(estimate.total.totalKrw)}</Text>
            <Text>{t('perPerson', { amount: formatKrw(estimate.total.perPersonKrw) })}</Text>
          </Row>
        )}
      </Touchable>
      <Button isCompact variant="secondary" label={t('useRoute')} onPress={copyRoute} />
    </Card>
  );
}

export default memo(BrowseCard);

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  summary: { gap: spacing.md },
});
