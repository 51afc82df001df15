import type { ItemSnapshot, Proposal } from '@duru/core/api/assistant';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import type { NewStop } from '@duru/core/trip/stop';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import { useLocale } from '../../i18n/use-locale';
import Comparison from './Comparison';

interface ProposalChangesProps {
  proposal: Proposal;
}

const COLLAPSED_DAY_COUNT = 2;

export default function ProposalChanges({ proposal: { route, days } }: ProposalChangesProps) {
  const { t } = useTranslation(['assistant', 'common']);
  const { language, getCityName, formatDateWithWeekday } = useLocale();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleDays = isExpanded ? days : days.slice(0, COLLAPSED_DAY_COUNT);

  const describeStop = ({ id, cityId, nights }: NewStop) => ({
    id,
    title: getCityName(cityId),
    detail: t('common:nights', { count: nights }),
  });
  const describeItem = (item: ItemSnapshot) => ({
    id: item.id,
    title: getItemTitle(item, language),
    detail: item.startTime,
  });

  return (
    <>
      {route && (
        <Comparison
          {...route}
          title={t('route')}
          before={route.before.map(describeStop)}
          after={route.after.map(describeStop)}
        />
      )}
      {visibleDays.map(({ day, date, before, after, ...travel }) => (
        <Comparison
          key={day}
          {...travel}
          title={t('common:dayNumber', { day }) + (date ? ` · ${formatDateWithWeekday(date)}` : '')}
          before={before.map(describeItem)}
          after={after.map(describeItem)}
        />
      ))}
      {visibleDays.length < days.length && (
        <Button
          variant="plain"
          isCompact
          label={t('showAllDays', { count: days.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
