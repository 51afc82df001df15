import type { Conditions } from '@duru/core/requests/conditions';
import { findArea } from '@duru/core/requests/areas';
import { findRegion } from '@duru/core/requests/regions';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { IconName } from '../components/Icon';
import { useLocale, type Locale } from '../i18n/use-locale';

const FIELD_ICONS = {
  region: 'earth-outline',
  countries: 'flag-outline',
  areas: 'map-outline',
  cities: 'location-outline',
  firstCity: 'log-in-outline',
  lastCity: 'log-out-outline',
  excludeCountries: 'remove-circle-outline',
  excludeCities: 'remove-circle-outline',
  nights: 'moon-outline',
  startDate: 'calendar-outline',
  month: 'calendar-outline',
  season: 'calendar-outline',
  tripType: 'heart-outline',
  travellers: 'people-outline',
  budgetKrw: 'wallet-outline',
  interests: 'sparkles-outline',
} satisfies Partial<Record<keyof Conditions, IconName>>;

export interface ConditionLabel {
  /** Unique within one request's labels. */
  key: string;
  field: keyof typeof FIELD_ICONS;
  /** The field's value, or one element of it if the field is a list. */
  value: string | number;
  icon: IconName;
  label: string;
}

type Translate = TFunction<['conditions', 'common']>;

function createLabels<Value extends string | number>(
  field: ConditionLabel['field'],
  values: readonly (Value | null)[],
  getLabel: (value: Value) => string,
): ConditionLabel[] {
  const icon = FIELD_ICONS[field];
  return values
    .filter(value => value !== null)
    .map(value => ({ key: `${field}:${value}`, field, value, icon, label: getLabel(value) }));
}

function listPlaceLabels(conditions: Conditions, t: Translate, locale: Locale): ConditionLabel[] {
  const { getName, getCityName, getCountryName } = locale;
  const { region, optionalCountries, firstCity, lastCity } = conditions;
  const countries = conditions.countries.filter(code => !optionalCountries.includes(code));
  const cities = conditions.cities.filter(id => id !== firstCity && id !== lastCity);
  return [
    ...createLabels('region', [region], name =>
      getName(findRegion(name) ?? { name, nameKo: name }),
    ),
    ...createLabels('countries', countries, getCountryName),
    ...createLabels('areas', conditions.areas, id =>
      getName(findArea(id) ?? { name: id, nameKo: id }),
    ),
    ...createLabels('firstCity', [firstCity], id => t('firstCity', { name: getCityName(id) })),
    ...createLabels('cities', cities, getCityName),
    ...createLabels('lastCity', [lastCity], id => t('lastCity', { name: getCityName(id) })),
    ...createLabels('excludeCountries', conditions.excludeCountries, code =>
      t('excluded', { name: getCountryName(code) }),
    ),
    ...createLabels('excludeCities', conditions.excludeCities, id =>
      t('excluded', { name: getCityName(id) }),
    ),
  ];
}

function listTimeLabels(conditions: Conditions, t: Translate, locale: Locale): ConditionLabel[] {
  const { nights, startDate, month, season } = conditions;
  const mostPreciseFirst = [
    ...createLabels('startDate', [startDate], date =>
      t('startDate', { date: locale.formatDate(date) }),
    ),
    ...createLabels('month', [month], locale.formatMonth),
    ...createLabels('season', [season], name => t(`common:season.${name}`)),
  ];
  return [
    ...createLabels('nights', [nights], count => t('common:nights', { count })),
    ...mostPreciseFirst.slice(0, 1),
  ];
}

/** One label, in the user's language, for each condition that a request states. */
export function useConditionLabels(conditions: Conditions): ConditionLabel[] {
  const { t } = useTranslation(['conditions', 'common']);
  const locale = useLocale();
  const { tripType, travellers, budgetKrw, interests } = conditions;
  return [
    ...listPlaceLabels(conditions, t, locale),
    ...listTimeLabels(conditions, t, locale),
    ...createLabels('tripType', [tripType], type => t(`common:tripType.${type}`)),
    ...createLabels('travellers', [travellers], count => t('common:travellers', { count })),
    ...createLabels('budgetKrw', [budgetKrw], krw =>
      t('budget', { amount: locale.formatKrw(krw) }),
    ),
    ...createLabels('interests', interests, tag => t(`interest.${tag}`)),
  ];
}
