import assert from 'node:assert';

import type { ResponseOf } from '@duru/core/api/endpoint';
import { proposeSchedule } from '@duru/core/api/scheduling';
import type { City } from '@duru/core/catalogue/city';
import type { EditDraft } from '@duru/core/edits/edit';
import {
  createFlightBookings,
  createLodgingBooking,
  type BookingContext,
} from '@duru/core/estimate/option-bookings';
import { listLodgingStays } from '@duru/core/estimate/choices';
import { isUnavailable, type Estimate } from '@duru/core/estimate/estimate';
import { createId } from '@duru/core/ids';
import type { Language } from '@duru/core/language';
import { addDays } from '@duru/core/time/dates';
import { createZonedTime } from '@duru/core/time/zoned-time';

import { createUser, getSuccessfulBody, type TestUser } from '../server/test-user';

const TEXTS = {
  en: {
    title: 'Our honeymoon',
    names: ['Jiho', 'Minji'],
    tour: 'Seine cruise',
    dinner: 'Dinner in the Marais',
    tickets: 'Metro tickets',
  },
  ko: {
    title: '프스이 신혼여행',
    names: ['지호', '민지'],
    tour: '센강 유람선',
    dinner: '마레 지구 저녁',
    tickets: '지하철 표',
  },
} as const;

const STOPS = [
  { cityId: 'paris', nights: 3 },
  { cityId: 'interlaken', nights: 2 },
  { cityId: 'venice', nights: 2 },
  { cityId: 'rome', nights: 3 },
];

async function loadCityLookup(user: TestUser): Promise<BookingContext['getCity']> {
  const { cities } = getSuccessfulBody(await user.get<{ cities: City[] }>('/v1/cities'));
  return cityId => {
    const city = cities.find(({ id }) => id === cityId);
    assert(city, `unknown cityId ${cityId}`);
    return city;
  };
}

/** The flights and the first lodging are booked, and the second lodging and a tour are planned. */
function createBookingEdits(context: BookingContext): EditDraft[] {
  const { estimate, language } = context;
  const { flights, lodgings: optionsByStopId } = estimate;
  assert(!isUnavailable(flights) && !isUnavailable(optionsByStopId), 'the estimate is partial');
  const lodgings = listLodgingStays(estimate).flatMap(stay =>
    (optionsByStopId[stay.stop.id] ?? [])
      .slice(1, 2)
      .map(lodging => createLodgingBooking(lodging, stay, context)),
  );
  const confirmedBookings = [
    ...flights.slice(0, 1).flatMap(flight => createFlightBookings(flight, context)),
    ...lodgings.slice(0, 1).map(booking => ({ ...booking, confirmationCode: 'HX-48213' })),
  ].map(booking => ({ ...booking, status: 'booked' as const }));
  const tour = {
    type: 'tour' as const,
    title: TEXTS[language].tour,
    startAt: createZonedTime(addDays(estimate.startDate, 1), '21:00', 'Europe/Paris'),
    timeZone: 'Europe/Paris',
    priceKrw: 58_000,
  };
  return [...confirmedBookings, ...lodgings.slice(1, 2), tour].map(booking => ({
    type: 'addBooking',
    booking: { ...booking, id: createId() },
  }));
}

function createExpenseEdits(estimate: Estimate, language: Language): EditDraft[] {
  const { names, dinner, tickets } = TEXTS[language];
  const payer = { id: createId(), name: names[0], isRemoved: false };
  const participants = [payer, { id: createId(), name: names[1], isRemoved: false }];
  const conversion = { rate: estimate.rates.EUR ?? 0, rateDate: estimate.ratesDate };
  const purchases = [
    { title: dinner, category: 'food', amount: 86.5 },
    { title: tickets, category: 'transport', amount: 25 },
  ] as const;
  return [
    ...participants.map((participant): EditDraft => ({ type: 'addParticipant', participant })),
    ...purchases.map(({ amount, ...fields }): EditDraft => ({
      type: 'addExpense',
      expense: {
        ...fields,
        id: createId(),
        date: estimate.startDate,
        price: { amount, currency: 'EUR', ...conversion },
        payerId: payer.id,
        shares: participants.map(({ id }) => ({ participantId: id, amount: null })),
      },
    })),
  ];
}

interface SampleTripOptions {
  apiUrl: string;
  language: Language;
  startDate: string;
}

/** Gives `owner` an AI pack and a trip with an estimate, bookings, days, expenses and a companion. */
export async function createSampleTrip(
  owner: TestUser,
  { apiUrl, language, startDate }: SampleTripOptions,
) {
  const { title, names } = TEXTS[language];
  const request = { startDate, travellers: 2 };
  await owner.buyPack('ai');
  const { id } = await owner.createTrip({ ...request, title, tripType: 'honeymoon', stops: STOPS });

  const { estimate } = getSuccessfulBody(
    await owner.post<{ estimate: Estimate }>(`/v1/trips/${id}/estimates`, request),
  );
  getSuccessfulBody(
    await owner.postEdits(id, [
      ...createBookingEdits({ estimate, language, getCity: await loadCityLookup(owner) }),
      ...createExpenseEdits(estimate, language),
    ]),
  );
  const { edits } = getSuccessfulBody(
    await owner.post<ResponseOf<typeof proposeSchedule>>(proposeSchedule.path.replace(':id', id), {
      days: [2, 5],
    }),
  );
  getSuccessfulBody(await owner.postEdits(id, edits));

  const companion = await createUser(apiUrl);
  await companion.joinTrip(owner, id);
  await companion.sendRequest('PUT', `/v1/trips/${id}/nickname`, { nickname: names[1] });
  return owner.getTrip(id);
}
