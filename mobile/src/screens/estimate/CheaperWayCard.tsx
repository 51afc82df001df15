import { getElement } from '@duru/core/collections';
import type { CheaperWay } from '@duru/core/estimate/cheaper-ways';
import type { Estimate } from '@duru/core/estimate/estimate';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import Card from '../../components/Card';
import SplitRow from '../../components/SplitRow';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';

interface CheaperWayCardProps {
  way: CheaperWay;
  estimate: Estimate;
  disabled: boolean;
  onApply: () => void;
}

export default function CheaperWayCard({ way, estimate, disabled, onApply }: CheaperWayCardProps) {
  const { t } = useTranslation(['estimate', 'common']);
  const { formatDateWithWeekday, formatDuration, formatKrw, getCityName } = useLocale();
  const { savingKrw, extraMinutes } = way;

  function getTitle(): string {
    switch (way.type) {
      case 'date':
        return t('ways.date', { date: formatDateWithWeekday(way.startDate) });
      case 'direction':
        return t('ways.direction', { city: getCityName(getElement(estimate.stops, -1).cityId) });
      case 'airports':
        return t('ways.airports', {
          arrival: getCityName(way.arrival.cityId),
          departure: getCityName(way.departure.cityId),
        });
      case 'dormBeds':
        return t('ways.dormBeds');
      case 'leg':
        return `${getCityName(way.fromCityId)} → ${getCityName(way.toCityId)} · ${t(`common:mode.${way.kind}`)}`;
    }
  }

  function getTimeCost(): string {
    if (extraMinutes === 0) {
      return t('ways.sameTime');
    }
    const duration = formatDuration(Math.abs(extraMinutes));
    return t(extraMinutes > 0 ? 'ways.longer' : 'ways.shorter', { duration });
  }

  const title = getTitle();
  return (
    <Card>
      <SplitRow
        trailing={
          <Button
            isCompact
            label={t('ways.apply')}
            aria-label={`${t('ways.apply')}: ${title}`}
            disabled={disabled}
            onPress={onApply}
          />
        }>
        <Text variant="heading">{title}</Text>
        <Text variant="strong" color={savingKrw < 0 ? 'warning' : 'success'}>
          {t(savingKrw < 0 ? 'ways.costsMore' : 'ways.saves', {
            amount: formatKrw(Math.abs(savingKrw)),
          })}
        </Text>
        <Text variant="caption">{getTimeCost()}</Text>
      </SplitRow>
    </Card>
  );
}
