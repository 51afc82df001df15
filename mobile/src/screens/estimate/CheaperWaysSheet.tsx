import type { CheaperWay } from '@duru/core/estimate/cheaper-ways';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Notice from '../../components/Notice';
import QueryView from '../../components/QueryView';
import Sheet from '../../components/Sheet';
import Text from '../../components/Text';
import { useIsOnline } from '../../lib/connectivity';
import { useAppNavigation } from '../../navigation/routes';
import PassWayCard from '../passes/PassWayCard';
import { usePassAdvice } from '../passes/use-pass-advice';
import CheaperWayCard from './CheaperWayCard';
import { useCheaperWays } from './estimate-queries';
import PriceCalendar from './PriceCalendar';
import type { EstimateSectionProps } from './section-props';
import { useApplyWay } from './use-apply-way';

interface CheaperWaysSheetProps extends EstimateSectionProps {
  onClose: () => void;
}

export default function CheaperWaysSheet({ trip, estimate, onClose }: CheaperWaysSheetProps) {
  const { t } = useTranslation(['estimate', 'common']);
  const query = useCheaperWays(estimate);
  const passPlan = usePassAdvice(trip).data?.recommended;
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const { applyWay, isPending, confirmationSheet } = useApplyWay({ trip, estimate }, onClose);
  const [selectedDate, setSelectedDate] = useState(estimate.startDate);
  const selectedWay = query.data?.calendar.find(
    ({ startDate }) => startDate === selectedDate && startDate !== estimate.startDate,
  );

  const openPasses = () => {
    onClose();
    navigation.navigate('Passes', { tripId: trip.id });
  };

  const renderWay = (way: CheaperWay, index = 0) => (
    <CheaperWayCard
      key={index}
      way={way}
      estimate={estimate}
      disabled={isPending || !isOnline}
      onApply={() => applyWay(way)}
    />
  );

  return (
    <Sheet title={t('ways.title')} onClose={onClose} footer={selectedWay && renderWay(selectedWay)}>
      <QueryView query={query}>
        {({ ways, calendar }) => (
          <>
            {!isOnline && (
              <Notice icon="cloud-offline-outline" message={t('common:error.offline')} />
            )}
            <Text>{t(ways.length > 0 || passPlan ? 'ways.intro' : 'ways.none')}</Text>
            {ways.map(renderWay)}
            {passPlan && <PassWayCard plan={passPlan} onOpen={openPasses} />}
            <PriceCalendar days={calendar} selectedDate={selectedDate} onSelect={setSelectedDate} />
          </>
        )}
      </QueryView>
      {confirmationSheet}
    </Sheet>
  );
}
