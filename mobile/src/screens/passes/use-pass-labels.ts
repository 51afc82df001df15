import type { Pass, PassAdvice } from '@duru/core/api/passes';
import { countDaysBetween } from '@duru/core/time/dates';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/use-locale';

export function usePassLabels() {
  const { t } = useTranslation(['passes', 'common']);
  const { formatDate } = useLocale();
  return {
    formatValidity: ({ validity: { count, unit }, travelDays }: Pass) => {
      const validity = t(`validity.${unit}`, { count });
      return travelDays
        ? t('flexi', { days: travelDays, validity })
        : t('continuous', { validity });
    },
    /** An assumed date is shown as its day number. */
    formatTravelDate: (date: string, { isStartDateAssumed, startDate }: PassAdvice) =>
      isStartDateAssumed
        ? t('common:dayNumber', { day: countDaysBetween(startDate, date) + 1 })
        : formatDate(date),
  };
}
