import type { Geography } from '../catalogue/geography';
import type { Place } from '../catalogue/place';
import type { Ticket } from '../catalogue/ticket';
import { groupBy, sumBy } from '../collections';
import { listLodgingStays, type LodgingStay } from '../estimate/choices';
import type { BookingContext } from '../estimate/option-bookings';
import { countRooms } from '../estimate/total';
import { roundToHundredKrw } from '../money/money';
import { listAges } from '../trip/ages';
import type { TripContent } from '../trip/trip';
import { computeAdmissionCost, computeFoodCost, computeTransitCost } from './daily-costs';
import { sumRanges, type KrwRange } from './krw-range';
import { listPurchases, pricePurchase, type Purchase } from './purchases';
import { computeTouristTax, type TouristTax } from './tourist-tax';

const COST_KINDS = [
  'flights',
  'lodging',
  'legs',
  'food',
  'admissions',
  'transit',
  'touristTax',
] as const;
type CostKind = (typeof COST_KINDS)[number];

export interface BudgetContext extends Geography, BookingContext {
  findPlace: (placeId: string) => Place | undefined;
  tickets: readonly Ticket[];
  touristTaxes: readonly TouristTax[];
}

interface CostLine {
  kind: CostKind;
  cityId: string | null;
  /** Null when the cost is unknown. */
  range: KrwRange | null;
}

export interface Budget {
  total: KrwRange;
  perPerson: KrwRange;
  /** `unknownCityIds` are the cities that are missing from a kind's range. */
  byKind: { kind: CostKind; range: KrwRange; unknownCityIds: string[] }[];
  /** In route order. A leg counts towards the city that it reaches, and flights towards none. */
  byCity: { cityId: string; range: KrwRange }[];
  purchases: Purchase[];
}

function listStayCosts(
  trip: TripContent,
  stay: LodgingStay,
  purchases: readonly Purchase[],
  context: BudgetContext,
): CostLine[] {
  const { estimate } = context;
  const { id: stopId, cityId, nights: dayCount } = stay.stop;
  const ages = listAges({ ages: trip.ages, travellers: estimate.travellers });
  const costContext = { ages, rates: estimate.rates };

  const country = context.findCountry(context.getCity(cityId).country);
  const items = trip.schedule.filter(item => item.stopId === stopId && item.day !== null);
  const places = items.flatMap(({ placeId }) => (placeId && context.findPlace(placeId)) || []);
  const tickets = context.tickets.filter(ticket => ticket.cityId === cityId);
  const tax = context.touristTaxes.find(row => row.cityId === cityId);
  const lodgingKrw = sumBy(
    purchases.filter(({ kind, options }) => kind === 'lodging' && options[0]?.stopId === stopId),
    purchase => pricePurchase(purchase, trip.bookings).priceKrw,
  );
  const taxedStay = { nights: stay.nights, ages, roomCount: countRooms(estimate), lodgingKrw };

  return [
    {
      kind: 'food',
      cityId,
      range: country ? computeFoodCost(country, dayCount, costContext) : null,
    },
    {
      kind: 'admissions',
      cityId,
      range: places.length > 0 ? computeAdmissionCost(places, costContext) : null,
    },
    { kind: 'transit', cityId, range: computeTransitCost(tickets, dayCount, costContext) },
    {
      kind: 'touristTax',
      cityId,
      range: tax ? computeTouristTax(tax, taxedStay, estimate.rates) : null,
    },
  ];
}

function sumLines(lines: readonly CostLine[]): KrwRange {
  return sumRanges(lines.flatMap(line => line.range ?? []));
}

function summarizeKind(kind: CostKind, allLines: readonly CostLine[]): Budget['byKind'][number] {
  const lines = allLines.filter(line => line.kind === kind);
  const unknownCityIds = lines.filter(line => !line.range).flatMap(line => line.cityId ?? []);
  return { kind, range: sumLines(lines), unknownCityIds: [...new Set(unknownCityIds)] };
}

/** The estimate's total, with paid prices in place of typical ones, plus what is spent at each stop. */
export function computeBudget(trip: TripContent, context: BudgetContext): Budget {
  const { estimate } = context;
  const purchases = listPurchases(context);
  const lines = [
    ...listLodgingStays(estimate).flatMap(stay => listStayCosts(trip, stay, purchases, context)),
    ...purchases.map((purchase): CostLine => {
      const { priceKrw } = pricePurchase(purchase, trip.bookings);
      return { ...purchase, range: { lowKrw: priceKrw, highKrw: priceKrw } };
    }),
  ];
  const total = sumLines(lines);
  return {
    total,
    perPerson: {
      lowKrw: roundToHundredKrw(total.lowKrw / estimate.travellers),
      highKrw: roundToHundredKrw(total.highKrw / estimate.travellers),
    },
    byKind: COST_KINDS.map(kind => summarizeKind(kind, lines)),
    byCity: [...groupBy(lines, line => line.cityId)].flatMap(([cityId, cityLines]) =>
      cityId ? [{ cityId, range: sumLines(cityLines) }] : [],
    ),
    purchases,
  };
}
