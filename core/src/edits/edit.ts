import { z } from 'zod';

import { createId } from '../ids';
import { LIMITS } from '../limits';
import { dateSchema, idSchema, instantSchema } from '../schemas';
import { bookingFieldsSchema, newBookingSchema } from '../trip/booking';
import { checklistItemFieldsSchema, checklistItemSchema } from '../trip/checklist-item';
import {
  expenseFieldsSchema,
  expenseSchema,
  participantFieldsSchema,
  participantSchema,
} from '../trip/expense';
import { scheduleItemFieldsSchema, schedulePositionSchema } from '../trip/schedule-item';
import { newStopSchema, nightsSchema } from '../trip/stop';
import { tripSettingsSchema } from '../trip/trip';

// Phones keep unsent edits across upgrades, so a type or field here is never renamed or removed.

/** The id of the element to insert before. Null, or an id that no longer exists, appends. */
const beforeIdSchema = idSchema.nullable();

const routeStepSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('addStop'), stop: newStopSchema, beforeStopId: beforeIdSchema }),
  z.object({ type: z.literal('removeStop'), stopId: idSchema }),
  z.object({ type: z.literal('moveStop'), stopId: idSchema, beforeStopId: beforeIdSchema }),
  z.object({ type: z.literal('setStopNights'), stopId: idSchema, nights: nightsSchema }),
]);
export type RouteStep = z.infer<typeof routeStepSchema>;

const newScheduleItemSchema = scheduleItemFieldsSchema
  .extend(schedulePositionSchema.shape)
  .extend({
    day: z
      .int()
      .min(1)
      .max(LIMITS.nightsPerTrip + 1)
      .nullable(),
  })
  .partial()
  .required({ title: true })
  .extend({ id: idSchema });
export type NewScheduleItem = z.infer<typeof newScheduleItemSchema>;

function defineEdit<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({ id: idSchema, type: z.literal(type), ...shape });
}

export const editSchema = z.discriminatedUnion('type', [
  defineEdit('updateTrip', { changes: tripSettingsSchema.partial() }),
  // `chosenAt` lets a date that was valid when chosen offline sync on a later day.
  defineEdit('setStartDate', { startDate: dateSchema, chosenAt: instantSchema.optional() }),
  // The steps apply together, so the route only has to be valid after the last one.
  defineEdit('changeRoute', { steps: z.array(routeStepSchema).min(1).max(100) }),

  // Without `beforeItemId`, a timed item is inserted in time order.
  defineEdit('addScheduleItem', {
    item: newScheduleItemSchema,
    beforeItemId: beforeIdSchema.optional(),
  }),
  defineEdit('updateScheduleItem', {
    itemId: idSchema,
    changes: scheduleItemFieldsSchema.partial(),
  }),
  defineEdit('moveScheduleItem', {
    itemId: idSchema,
    ...schedulePositionSchema.shape,
    beforeItemId: beforeIdSchema.optional(),
  }),
  defineEdit('removeScheduleItem', { itemId: idSchema }),

  defineEdit('addBooking', { booking: newBookingSchema }),
  defineEdit('updateBooking', { bookingId: idSchema, changes: bookingFieldsSchema.partial() }),
  defineEdit('removeBooking', { bookingId: idSchema }),

  // Adding a participant or a checklist item is idempotent, since two phones may derive the same id.
  defineEdit('addParticipant', { participant: participantSchema }),
  defineEdit('updateParticipant', {
    participantId: idSchema,
    changes: participantFieldsSchema.partial(),
  }),

  defineEdit('addExpense', { expense: expenseSchema }),
  defineEdit('updateExpense', { expenseId: idSchema, changes: expenseFieldsSchema.partial() }),
  defineEdit('removeExpense', { expenseId: idSchema }),

  defineEdit('addChecklistItem', { item: checklistItemSchema }),
  defineEdit('updateChecklistItem', {
    itemId: idSchema,
    changes: checklistItemFieldsSchema.partial(),
  }),
  defineEdit('removeChecklistItem', { itemId: idSchema }),
]);

export type Edit = z.infer<typeof editSchema>;

/** An edit before it has been given an id. */
export type EditDraft<Source = Edit> = Source extends Edit ? Omit<Source, 'id'> : never;

export type EditPayload<Type extends Edit['type']> = Omit<
  Extract<Edit, { type: Type }>,
  'id' | 'type'
>;

export function createEdit(draft: EditDraft): Edit {
  return { ...draft, id: createId() };
}
