import { listLodgingStays, type LodgingStay } from '@duru/core/estimate/choices';
import { isUnavailable, type Estimate } from '@duru/core/estimate/estimate';
import type { Leg } from '@duru/core/estimate/options';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import DrawerList from '../../components/drawer/DrawerList';
import Section from '../../components/Section';
import FlightsSection from './FlightsSection';
import LegCard from './LegCard';
import type { EstimateSectionProps } from './section-props';
import StayLodgings from './StayLodgings';
import SummarySection from './SummarySection';
import SwissPassSection from './SwissPassSection';
import TotalHeader from './TotalHeader';
import UnavailablePart from './UnavailablePart';
import { useLodgingMap } from './use-lodging-map';

interface EstimateViewProps extends EstimateSectionProps {
  onRequestNew: () => void;
  onShowMap: () => void;
}

type ListRow =
  | { type: 'summary' | 'flights' | 'lodgingsTitle' | 'legsTitle' | 'swissPass'; id?: never }
  | { type: 'stay'; id: string; stay: LodgingStay }
  | { type: 'leg'; id: string; leg: Leg };

function listRows(estimate: Estimate): ListRow[] {
  const stays = isUnavailable(estimate.lodgings) ? [] : listLodgingStays(estimate);
  const legRows = estimate.legs.map((leg): ListRow => ({ type: 'leg', id: leg.id, leg }));
  return [
    { type: 'summary' },
    { type: 'flights' },
    { type: 'lodgingsTitle' },
    ...stays.map((stay): ListRow => ({ type: 'stay', id: stay.stop.id, stay })),
    ...(legRows.length > 0 ? [{ type: 'legsTitle' } as const, ...legRows] : []),
    { type: 'swissPass' },
  ];
}

export default function EstimateView({
  onRequestNew,
  onShowMap,
  ...sectionProps
}: EstimateViewProps) {
  const { t } = useTranslation('estimate');
  const { estimate } = sectionProps;
  const [focusedStopId, setFocusedStopId] = useState<string | null>(null);
  useLodgingMap(estimate, focusedStopId, setFocusedStopId);

  function toggleMapFocus(stopId: string) {
    setFocusedStopId(stopId === focusedStopId ? null : stopId);
    onShowMap();
  }

  function renderRow(row: ListRow) {
    switch (row.type) {
      case 'summary':
        return <SummarySection {...sectionProps} onRequestNew={onRequestNew} />;
      case 'flights':
        return <FlightsSection {...sectionProps} />;
      case 'lodgingsTitle':
        return (
          <Section title={t('part.lodgingKrw')}>
            {isUnavailable(estimate.lodgings) && <UnavailablePart estimate={estimate} />}
          </Section>
        );
      case 'stay':
        return (
          <StayLodgings
            {...sectionProps}
            stay={row.stay}
            isOnMap={row.id === focusedStopId}
            onToggleMap={() => toggleMapFocus(row.id)}
          />
        );
      case 'legsTitle':
        return <Section title={t('part.legsKrw')} />;
      case 'leg':
        return <LegCard {...sectionProps} leg={row.leg} />;
      case 'swissPass':
        return <SwissPassSection {...sectionProps} />;
    }
  }

  return (
    <>
      <TotalHeader {...sectionProps} />
      <DrawerList
        data={listRows(estimate)}
        keyExtractor={row => `${row.type}/${row.id ?? ''}`}
        getItemType={row => row.type}
        renderItem={({ item }) => renderRow(item)}
      />
    </>
  );
}
