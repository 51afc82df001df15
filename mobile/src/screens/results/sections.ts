import type { Conditions } from '@duru/core/requests/conditions';

import type { ConditionLabel } from '../../lib/condition-labels';

export const SECTION_NAMES = ['places', 'length', 'time', 'party', 'budget', 'interests'] as const;
export type SectionName = (typeof SECTION_NAMES)[number];

/** Which editor a condition's chip opens. */
export const SECTIONS_BY_FIELD: Record<ConditionLabel['field'], SectionName> = {
  region: 'places',
  countries: 'places',
  areas: 'places',
  cities: 'places',
  firstCity: 'places',
  lastCity: 'places',
  excludeCountries: 'places',
  excludeCities: 'places',
  nights: 'length',
  startDate: 'time',
  month: 'time',
  season: 'time',
  tripType: 'party',
  travellers: 'party',
  budgetKrw: 'budget',
  interests: 'interests',
};

export interface EditorProps {
  conditions: Conditions;
  onChange: (changes: Partial<Conditions>) => void;
}
