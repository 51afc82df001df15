import type { TripContent } from '../trip/trip';
import type { Edit } from './edit';

function findTitle(entities: { id: string; title: string }[], id: string): string | undefined {
  return entities.find(entity => entity.id === id)?.title;
}

/** The title of the existing item, booking or expense that `edit` refers to. */
export function findTargetTitle(trip: TripContent, edit: Edit): string | undefined {
  if ('itemId' in edit) {
    return findTitle(trip.schedule, edit.itemId) ?? findTitle(trip.checklist, edit.itemId);
  }
  if ('bookingId' in edit) {
    return findTitle(trip.bookings, edit.bookingId);
  }
  return 'expenseId' in edit ? findTitle(trip.expenses, edit.expenseId) : undefined;
}
