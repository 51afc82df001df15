import type { EditDraft } from '@duru/core/edits/edit';
import { createId } from '@duru/core/ids';
import type { TripDay } from '@duru/core/trip/days';
import { getDayPosition } from '@duru/core/trip/item-moves';
import { scheduleItemFieldsSchema } from '@duru/core/trip/schedule-item';
import type { z } from 'zod';

import { pickChangedFields } from '../../lib/changed-fields';
import { pinSchema, toPositionFields } from '../../lib/pin';
import { findNearestStop } from './nearest-stop';

export const itemFormSchema = scheduleItemFieldsSchema
  .pick({ title: true, startTime: true, durationMin: true, note: true })
  .extend({ pin: pinSchema });
export type ItemFormValues = z.infer<typeof itemFormSchema>;

function toItemFields({ pin, ...fields }: ItemFormValues) {
  return { ...fields, ...toPositionFields(pin) };
}

/** On a travel day, the pin decides which of the two stops the item belongs to. */
export function createAddItemEdit(values: ItemFormValues, tripDay: TripDay | undefined): EditDraft {
  const item = { id: createId(), ...toItemFields(values) };
  if (!tripDay) {
    return { type: 'addScheduleItem', item };
  }
  const stops = tripDay.segments.map(segment => segment.stop);
  const { cityId } = values.pin ? findNearestStop(stops, values.pin) : tripDay.stop;
  return { type: 'addScheduleItem', item: { ...item, ...getDayPosition(tripDay, cityId) } };
}

export function createUpdateItemEdit(
  itemId: string,
  initialValues: ItemFormValues,
  values: ItemFormValues,
): EditDraft {
  const changes = pickChangedFields(toItemFields(initialValues), toItemFields(values));
  return { type: 'updateScheduleItem', itemId, changes };
}
