import { diffTrip } from '../edits/diff';
import type { EditDraft } from '../edits/edit';
import type { EditContext } from '../edits/edit-context';
import { getEarliestStartDate } from '../edits/route-edits';
import { createId } from '../ids';
import { createTripContent, type NewTrip } from './new-trip';
import type { TripContent } from './trip';

/**
 * A new trip, and the edits that make it a copy of `trip` with new ids.
 * Nothing is reserved for a copy, so its bookings are planned. A past trip loses its dates and bookings.
 * The copy has no shared costs, and its checklist is unticked.
 */
export function copyTrip(
  trip: TripContent,
  title: string,
  context: EditContext,
): { newTrip: NewTrip; drafts: EditDraft[] } {
  const stops = trip.stops.map(stop => ({ ...stop, id: createId() }));
  const copyEntity = <Entity extends { stopId: string | null }>(entity: Entity) => ({
    ...entity,
    id: createId(),
    stopId: stops[trip.stops.findIndex(stop => stop.id === entity.stopId)]?.id ?? null,
  });
  const isPast = trip.startDate !== null && trip.startDate < getEarliestStartDate(stops, context);

  const newTrip = { title, season: trip.season, stops };
  const copy: TripContent = {
    ...trip,
    ...newTrip,
    startDate: isPast ? null : trip.startDate,
    schedule: trip.schedule.map(copyEntity),
    bookings: trip.bookings
      .filter(booking => !isPast && booking.status !== 'cancelled')
      .map(booking => ({
        ...copyEntity(booking),
        status: 'planned',
        confirmationCode: '',
        freeCancellationDate: null,
      })),
    participants: [],
    expenses: [],
    checklist: trip.checklist.map(item => ({ ...item, isDone: false })),
  };
  return { newTrip, drafts: diffTrip(createTripContent(newTrip, context), copy, context) };
}
