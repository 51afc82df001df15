import { ENTRY_RULES } from '@duru/core/checks/entry-rules';
import type { Finding, Plan } from '@duru/core/checks/finding';
import { getLocalDate } from '@duru/core/time/zoned-time';
import { getItemTitle } from '@duru/core/trip/schedule-item';
import { useTranslation } from 'react-i18next';

import { useLocale } from '../../i18n/use-locale';
import { useAppNavigation, type RootParams } from '../../navigation/routes';
import { useEditTrip } from '../../store/trip-hooks';

export interface FindingDescription {
  title: string;
  detail: string;
  fix: { label: string; onPress: () => void };
}

export function useDescribeFinding(tripId: string): (finding: Finding) => FindingDescription {
  const { t } = useTranslation('check');
  const locale = useLocale();
  const navigation = useAppNavigation();
  const editTrip = useEditTrip(tripId);

  const getPlanTitle = (plan: Plan) =>
    plan.kind === 'item' ? getItemTitle(plan.item, locale.language) : plan.booking.title;
  const getEndpointName = (cityId: string | null) =>
    cityId ? locale.getCityName(cityId) : t('korea');
  const createBookingFix = (
    params: Omit<RootParams['EditBooking'], 'tripId'>,
    label: string = t('fix.openBooking'),
  ) => ({
    label,
    onPress: () => navigation.navigate('EditBooking', { tripId, ...params }),
  });
  // A visit is easier to move than a booking.
  const createTimeFix = (first: Plan, second: Plan) => {
    const plan = first.kind === 'item' && second.kind === 'booking' ? first : second;
    const label = t('fix.changeTime');
    return plan.kind === 'item'
      ? { label, onPress: () => navigation.navigate('EditItem', { tripId, itemId: plan.item.id }) }
      : createBookingFix({ bookingId: plan.booking.id });
  };

  return finding => {
    const date = locale.formatDateWithWeekday(finding.date);
    switch (finding.kind) {
      case 'noDates':
        return {
          title: t('noDates.title'),
          detail: t('noDates.detail'),
          fix: {
            label: t('fix.setDate'),
            onPress: () => navigation.navigate('EditTripDetails', { tripId }),
          },
        };
      case 'missingBed':
        return {
          title: locale.getCityName(finding.cityId),
          detail: locale.formatDateRange(finding.date, finding.checkOutDate),
          fix: createBookingFix(
            { type: 'lodging', startDate: finding.date, endDate: finding.checkOutDate },
            t('fix.addLodging'),
          ),
        };
      case 'missingTicket': {
        const title = `${getEndpointName(finding.fromCityId)} → ${getEndpointName(finding.toCityId)}`;
        const type = finding.fromCityId && finding.toCityId ? 'train' : 'flight';
        return {
          title,
          detail: date,
          fix: createBookingFix({ type, title, startDate: finding.date }, t('fix.addTicket')),
        };
      }
      case 'overlap':
        return {
          title: `${getPlanTitle(finding.first)} · ${getPlanTitle(finding.second)}`,
          detail: date,
          fix: createTimeFix(finding.first, finding.second),
        };
      case 'tightConnection':
        return {
          title: finding.booking.title,
          detail: t('tightConnection', {
            date,
            previous: getPlanTitle(finding.previous),
            available: locale.formatDuration(finding.availableMin),
            required: locale.formatDuration(finding.requiredMin),
          }),
          fix: createTimeFix(finding.previous, { kind: 'booking', booking: finding.booking }),
        };
      case 'closedPlace': {
        const { item, openDate, drafts } = finding;
        const target = openDate ? locale.formatDateWithWeekday(openDate) : t('unscheduled');
        return {
          title: getItemTitle(item, locale.language),
          detail: t(openDate ? 'closedOnDate' : 'closedDuringStay', { date }),
          fix: { label: t('fix.move', { target }), onPress: () => editTrip(drafts, t('moved')) },
        };
      }
      case 'holiday':
        return {
          title: `${locale.getCountryName(finding.country)} · ${locale.getName(finding.holiday)}`,
          detail: t('holiday', { date }),
          fix: {
            label: t('fix.acknowledge'),
            onPress: () => editTrip(finding.drafts, t('acknowledged')),
          },
        };
      case 'outsideTrip':
        return {
          title: finding.booking.title,
          detail: locale.formatDateWithYear(getLocalDate(finding.booking.startAt)),
          fix: createBookingFix({ bookingId: finding.booking.id }),
        };
      case 'needsReview':
        return {
          title: finding.booking.title,
          detail: t('needsReview'),
          fix: {
            label: t('fix.review'),
            onPress: () => navigation.popTo('Trip', { tripId, panel: 'bookings' }),
          },
        };
      case 'cancellationDeadline':
        return {
          title: finding.booking.title,
          detail: t('cancellationDeadline', { date }),
          fix: createBookingFix({ bookingId: finding.booking.id }),
        };
      case 'schengenLimit':
        return {
          title: t('schengenDays', { count: finding.dayCount, ...ENTRY_RULES.schengen }),
          detail: t('schengenRule', ENTRY_RULES.schengen),
          fix: {
            label: t('fix.editRoute'),
            onPress: () => navigation.navigate('EditRoute', { tripId }),
          },
        };
      case 'ukEta':
        return {
          title: t('ukEta.title'),
          detail: t('ukEta.detail', { fee: locale.formatMoney(ENTRY_RULES.ukEta.fee) }),
          fix: {
            label: t('fix.openChecklist'),
            onPress: () => navigation.navigate('Checklist', { tripId }),
          },
        };
    }
  };
}
