import { LIMITS } from '../limits';
import type { TripContent } from '../trip/trip';
import { addBooking, updateBooking } from './booking-edits';
import type { Edit, EditPayload } from './edit';
import type { EditContext } from './edit-context';
import { addEntityIfAbsent, removeEntity, updateEntity } from './entity-list';
import { addExpense, updateExpense } from './expense-edits';
import { EditRejectedError, type Rejection } from './rejection';
import { changeRoute, setStartDate } from './route-edits';
import { addScheduleItem, moveScheduleItem, updateScheduleItem } from './schedule-edits';
import { normalizeSchedule } from './schedule-order';

function updateTrip(trip: TripContent, { changes }: EditPayload<'updateTrip'>): TripContent {
  const updatedTrip = { ...trip, ...changes };
  const { ages, roomCount, travellers } = updatedTrip;
  return {
    ...updatedTrip,
    ages: ages.slice(0, travellers),
    roomCount: roomCount && Math.min(roomCount, travellers),
  };
}

function applyEdit(trip: TripContent, edit: Edit, context: EditContext): TripContent {
  switch (edit.type) {
    case 'updateTrip':
      return updateTrip(trip, edit);
    case 'setStartDate':
      return setStartDate(trip, edit, context);
    case 'changeRoute':
      return changeRoute(trip, edit, context);
    case 'addScheduleItem':
      return addScheduleItem(trip, edit);
    case 'updateScheduleItem':
      return updateScheduleItem(trip, edit);
    case 'moveScheduleItem':
      return moveScheduleItem(trip, edit);
    case 'removeScheduleItem':
      return { ...trip, schedule: removeEntity(trip.schedule, edit.itemId) };
    case 'addBooking':
      return addBooking(trip, edit);
    case 'updateBooking':
      return updateBooking(trip, edit);
    case 'removeBooking':
      return { ...trip, bookings: removeEntity(trip.bookings, edit.bookingId) };
    case 'addParticipant':
      return {
        ...trip,
        participants: addEntityIfAbsent(
          trip.participants,
          edit.participant,
          LIMITS.participantsPerTrip,
        ),
      };
    case 'updateParticipant':
      return {
        ...trip,
        participants: updateEntity(trip.participants, edit.participantId, edit.changes),
      };
    case 'addExpense':
      return addExpense(trip, edit);
    case 'updateExpense':
      return updateExpense(trip, edit);
    case 'removeExpense':
      return { ...trip, expenses: removeEntity(trip.expenses, edit.expenseId) };
    case 'addChecklistItem':
      return {
        ...trip,
        checklist: addEntityIfAbsent(trip.checklist, edit.item, LIMITS.checklistItemsPerTrip),
      };
    case 'updateChecklistItem':
      return { ...trip, checklist: updateEntity(trip.checklist, edit.itemId, edit.changes) };
    case 'removeChecklistItem':
      return { ...trip, checklist: removeEntity(trip.checklist, edit.itemId) };
  }
}

/**
 * The one reducer that the phone and the server both run.
 * A rejected edit changes nothing and does not block the edits after it.
 */
export function applyEdits<T extends TripContent>(
  trip: T,
  edits: readonly Edit[],
  context: EditContext,
): { trip: T; rejections: Rejection[] } {
  let content: TripContent = trip;
  const rejections: Rejection[] = [];
  for (const edit of edits) {
    try {
      content = applyEdit(content, edit, context);
    } catch (error) {
      if (!(error instanceof EditRejectedError)) {
        throw error;
      }
      rejections.push({ editId: edit.id, reason: error.reason, message: error.message });
    }
  }
  const schedule =
    content.schedule === trip.schedule
      ? trip.schedule
      : normalizeSchedule(content.schedule, content.stops);
  return { trip: { ...trip, ...content, schedule }, rejections };
}
