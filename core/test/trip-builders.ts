import { createEdit } from '../src/edits/edit';
import { applyEdits } from '../src/edits/reducer';
import { createId } from '../src/ids';
import { createTripContent } from '../src/trip/new-trip';

export const editContext = {
  now: new Date('2027-01-08T03:00:00Z'),
  findCity: cityId => (cityId === 'atlantis' ? undefined : { timeZone: 'Europe/Paris' }),
};

/** Paris 1–4 May, Interlaken 4–6 May, Rome 6–10 May 2027. */
export function buildTrip(fields = {}) {
  const stops = [
    { cityId: 'paris', nights: 3 },
    { cityId: 'interlaken', nights: 2 },
    { cityId: 'rome', nights: 4 },
  ];
  return createTripContent(
    { title: 'Trip', startDate: '2027-05-01', stops, ...fields },
    editContext,
  );
}

export function applyDrafts(trip, ...drafts) {
  const result = applyEdits(trip, drafts.map(createEdit), editContext);
  if (result.rejections.length > 0) {
    throw new Error(`unexpected rejection: ${result.rejections[0].message}`);
  }
  return result.trip;
}

export function listRejectionReasons(trip, ...drafts) {
  return applyEdits(trip, drafts.map(createEdit), editContext).rejections.map(
    ({ reason }) => reason,
  );
}

export function buildAddItem(title, fields = {}) {
  return { type: 'addScheduleItem', item: { id: createId(), title, day: 1, ...fields } };
}

export function buildAddBooking(fields = {}) {
  const defaults = {
    type: 'tour',
    title: 'Tour',
    startAt: '2027-05-02T10:00:00+02:00',
    timeZone: 'Europe/Paris',
  };
  return { type: 'addBooking', booking: { id: createId(), ...defaults, ...fields } };
}

export function buildChangeRoute(...steps) {
  return { type: 'changeRoute', steps };
}
