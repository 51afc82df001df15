import { isEstimateOutOfDate } from '@duru/core/estimate/out-of-date';
import { computeEstimateTotal, countRooms } from '@duru/core/estimate/total';
import { addDays } from '@duru/core/time/dates';
import { countNights } from '@duru/core/trip/stop';
import { useTranslation } from 'react-i18next';

import ActionRow from '../../components/ActionRow';
import Column from '../../components/Column';
import Text from '../../components/Text';
import { useLocale } from '../../i18n/use-locale';
import ShareLinkButton from '../share/ShareLinkButton';
import BudgetRow from '../budget/BudgetRow';
import Breakdown from './Breakdown';
import CheaperWaysRow from './CheaperWaysRow';
import OutOfDateNotice from './OutOfDateNotice';
import type { EstimateSectionProps } from './section-props';

interface SummarySectionProps extends EstimateSectionProps {
  onRequestNew: () => void;
}

export default function SummarySection({ trip, estimate, onRequestNew }: SummarySectionProps) {
  const { t } = useTranslation(['estimate', 'common']);
  const { formatDateRange, formatDateWithYear, formatKrw } = useLocale();
  const { startDate, stops, travellers } = estimate;
  const isOutOfDate = isEstimateOutOfDate(estimate, trip);
  return (
    <Column>
      {isOutOfDate && (
        <OutOfDateNotice trip={trip} estimate={estimate} onRequestNew={onRequestNew} />
      )}
      <Breakdown total={computeEstimateTotal(estimate)} />
      <Text variant="caption">
        {t('typicalPrices', {
          year: estimate.priceYear,
          rate: formatKrw(estimate.rates.EUR ?? 0),
          date: formatDateWithYear(estimate.ratesDate),
        })}
      </Text>
      <Column gap="sm">
        <BudgetRow trip={trip} estimate={estimate} />
        <ActionRow
          icon="calendar-outline"
          title={t('changeDateOrParty')}
          subtitle={[
            formatDateRange(startDate, addDays(startDate, countNights(stops))),
            t('common:travellers', { count: travellers }),
            estimate.usesDormBeds ? t('dormBeds') : t('rooms', { count: countRooms(estimate) }),
          ].join(' · ')}
          onPress={onRequestNew}
        />
        {!estimate.partial && <CheaperWaysRow trip={trip} estimate={estimate} />}
        <ShareLinkButton trip={trip} target={{ kind: 'view', estimateId: estimate.id }} />
      </Column>
    </Column>
  );
}
