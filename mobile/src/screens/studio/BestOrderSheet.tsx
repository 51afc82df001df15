import { findBestOrder } from '@duru/core/api/studio';
import { getElement } from '@duru/core/collections';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useApiQuery } from '../../api/queries';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CheckRow from '../../components/CheckRow';
import Column from '../../components/Column';
import QueryView from '../../components/QueryView';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import type { RouteDraft } from '../../store/route-draft';

interface BestOrderSheetProps {
  draft: RouteDraft;
  month: number | undefined;
  onClose: () => void;
}

export default function BestOrderSheet({ draft, month, onClose }: BestOrderSheetProps) {
  const { t } = useTranslation(['studio', 'route']);
  const { formatDuration, getCityName } = useLocale();
  const { stops } = useStore(draft.state);
  const cityIds = stops.map(stop => stop.cityId);
  const [firstCityId, lastCityId] = [getElement(cityIds, 0), getElement(cityIds, -1)];
  const isRoundTrip = firstCityId === lastCityId;
  const [keepsFirst, setKeepsFirst] = useState(isRoundTrip);
  const [keepsLast, setKeepsLast] = useState(isRoundTrip);
  const query = useApiQuery(
    findBestOrder,
    { body: { cityIds, keepsFirst, keepsLast, month } },
    { keepsPreviousData: true },
  );
  const orderedStops = query.data?.order.map(index => getElement(stops, index)) ?? stops;
  const isReordered = orderedStops.some((stop, index) => stop !== stops[index]);

  const describeSaving = (savedMin: number) => {
    if (savedMin > 0) {
      return t('bestOrder.saves', { duration: formatDuration(savedMin) });
    }
    return t(isReordered ? 'bestOrder.avoidsGap' : 'bestOrder.alreadyBest');
  };
  const applyOrder = () => {
    draft.setStops(orderedStops);
    onClose();
  };

  return (
    <Sheet
      title={t('bestOrder.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('bestOrder.apply')}
          disabled={!isReordered || query.isPlaceholderData}
          onPress={applyOrder}
        />
      }>
      <QueryView query={query}>
        {({ savedMin, durationMin }) => (
          <Card>
            <Text variant="subtitle" color={isReordered ? 'success' : 'heading'} aria-live="polite">
              {describeSaving(savedMin)}
            </Text>
            <Text variant="lead" color="heading">
              {orderedStops.map(stop => getCityName(stop.cityId)).join(' → ')}
            </Text>
            <Text variant="caption">
              {t('route:travelTime', { duration: formatDuration(durationMin) })}
            </Text>
          </Card>
        )}
      </QueryView>
      <Column gap="none">
        <CheckRow
          label={t('bestOrder.keepFirst', { city: getCityName(firstCityId) })}
          isChecked={keepsFirst}
          onChange={setKeepsFirst}
        />
        <CheckRow
          label={t('bestOrder.keepLast', { city: getCityName(lastCityId) })}
          isChecked={keepsLast}
          onChange={setKeepsLast}
        />
      </Column>
    </Sheet>
  );
}
