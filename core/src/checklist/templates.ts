import type { City, CityTag } from '../catalogue/city';
import type { Country } from '../catalogue/country';
import { ENTRY_RULES } from '../checks/entry-rules';
import type { Season } from '../time/dates';
import type { ChecklistKind } from '../trip/checklist-item';
import { countNights } from '../trip/stop';
import type { TripContent } from '../trip/trip';

/** What decides which templates suit a trip. */
export interface TripProfile {
  trip: TripContent;
  cities: City[];
  countries: Country[];
  seasons: Season[];
}

export interface Template {
  kind: ChecklistKind;
  /** Without it, the template suits every trip. */
  isRelevant?: (profile: TripProfile) => boolean;
  url?: string;
}

const KOREAN_COMPATIBLE_PLUG_TYPES = ['C', 'E', 'F'];
const ADULT_AGE = 18;
const MAX_TODDLER_AGE = 3;
const LONG_TRIP_NIGHTS = 14;

export function listAdapterPlugTypes({ countries }: TripProfile): string[] {
  const plugTypes = new Set(countries.flatMap(country => country.plugTypes));
  return [...plugTypes].filter(type => !KOREAN_COMPATIBLE_PLUG_TYPES.includes(type)).sort();
}

export function listCurrencies({ countries }: TripProfile): string[] {
  return [...new Set(countries.map(country => country.currency))];
}

function hasTag({ cities }: TripProfile, ...tags: CityTag[]): boolean {
  return cities.some(city => city.tags.some(tag => tags.includes(tag)));
}

function hasSeason(profile: TripProfile, ...seasons: Season[]): boolean {
  return profile.seasons.some(season => seasons.includes(season));
}

function hasChildren({ trip }: TripProfile): boolean {
  return trip.ages.length > 0 ? trip.ages.some(age => age < ADULT_AGE) : trip.tripType === 'family';
}

/** In display order. Trips store these keys, so a key is never renamed. */
export const TEMPLATES = {
  passportValidity: { kind: 'todo' },
  ukEta: {
    kind: 'todo',
    isRelevant: ({ cities }) => cities.some(city => city.country === ENTRY_RULES.ukEta.country),
    url: ENTRY_RULES.ukEta.url,
  },
  etias: {
    kind: 'todo',
    isRelevant: ({ countries }) => countries.some(country => country.schengen),
    url: ENTRY_RULES.etias.url,
  },
  insurance: { kind: 'todo' },
  mobileData: { kind: 'todo' },
  travelCard: { kind: 'todo' },
  cash: { kind: 'todo' },
  familyCertificate: { kind: 'todo', isRelevant: hasChildren },
  honeymoonNote: { kind: 'todo', isRelevant: ({ trip }) => trip.tripType === 'honeymoon' },
  studentCard: { kind: 'todo', isRelevant: ({ trip }) => trip.tripType === 'backpack' },
  onlineCheckIn: { kind: 'todo' },

  passport: { kind: 'packing' },
  plugAdapter: { kind: 'packing', isRelevant: profile => listAdapterPlugTypes(profile).length > 0 },
  charger: { kind: 'packing' },
  medicine: { kind: 'packing' },
  toiletries: { kind: 'packing' },
  antiTheft: { kind: 'packing' },
  umbrella: { kind: 'packing' },
  winterGear: { kind: 'packing', isRelevant: profile => hasSeason(profile, 'winter') },
  lightJacket: { kind: 'packing', isRelevant: profile => hasSeason(profile, 'spring', 'autumn') },
  sunProtection: {
    kind: 'packing',
    isRelevant: profile => hasSeason(profile, 'summer') || hasTag(profile, 'mountain'),
  },
  mountainGear: {
    kind: 'packing',
    isRelevant: profile => hasTag(profile, 'mountain', 'hiking', 'fjord'),
  },
  swimwear: {
    kind: 'packing',
    isRelevant: profile =>
      hasTag(profile, 'spa') || (hasTag(profile, 'beach', 'lake') && hasSeason(profile, 'summer')),
  },
  hostelKit: {
    kind: 'packing',
    isRelevant: ({ trip }) => trip.usesDormBeds || trip.tripType === 'backpack',
  },
  laundryKit: {
    kind: 'packing',
    isRelevant: ({ trip }) => countNights(trip.stops) >= LONG_TRIP_NIGHTS,
  },
  childKit: { kind: 'packing', isRelevant: hasChildren },
  stroller: {
    kind: 'packing',
    isRelevant: ({ trip }) => trip.ages.some(age => age <= MAX_TODDLER_AGE),
  },
} satisfies Record<string, Template>;

export type TemplateKey = keyof typeof TEMPLATES;
