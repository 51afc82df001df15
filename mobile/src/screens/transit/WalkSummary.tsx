import { useTranslation } from 'react-i18next';

import Icon from '../../components/Icon';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

interface WalkSummaryProps {
  walk: { durationMin: number; distanceKm: number };
}

export default function WalkSummary({ walk }: WalkSummaryProps) {
  const { t } = useTranslation('transit');
  const { formatDistance, formatDuration } = useLocale();
  return (
    <Row gap="xs">
      <Icon name="walk" size={16} color="secondary" />
      <Text variant="caption">
        {t('walk', {
          duration: formatDuration(Math.max(1, walk.durationMin)),
          distance: formatDistance(walk.distanceKm),
        })}
      </Text>
    </Row>
  );
}
