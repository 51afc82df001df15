import { z } from 'zod';

import { placeIdSchema } from '../catalogue/place';
import type { Language } from '../language';
import { LIMITS } from '../limits';
import {
  clockTimeSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  noteSchema,
  titleSchema,
} from '../schemas';
import { MINUTES_PER_DAY } from '../time/clock-time';

/**
 * A stop of N nights has the offsets 0 (arrival day) to N (departure day).
 * An item with a null `dayOffset` is unscheduled.
 */
export const schedulePositionSchema = z.object({
  stopId: idSchema.nullable(),
  dayOffset: z.int().min(0).max(LIMITS.nightsPerStop).nullable(),
});
export type SchedulePosition = z.infer<typeof schedulePositionSchema>;

export const scheduleItemFieldsSchema = z.object({
  title: titleSchema,
  /** A guide place's Korean name, so that each member reads the item in their own language. */
  titleKo: titleSchema.nullable(),
  placeId: placeIdSchema.nullable(),
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
  startTime: clockTimeSchema.nullable(),
  /** True when the scheduler chose `startTime` and may change it; a user's time is fixed. */
  isAutoTimed: z.boolean(),
  durationMin: z.int().min(1).max(MINUTES_PER_DAY).nullable(),
  note: noteSchema,
});

export const SCHEDULE_ITEM_DEFAULTS = {
  titleKo: null,
  placeId: null,
  lat: null,
  lon: null,
  startTime: null,
  isAutoTimed: false,
  durationMin: null,
  note: '',
} as const;

export const scheduleItemSchema = z.object({
  id: idSchema,
  tripId: idSchema,
  ...schedulePositionSchema.shape,
  /** The trip's day number, from 1. Derived from the position. */
  day: z.int().nullable(),
  /** The index within the day. Derived from the list order. */
  order: z.int(),
  ...scheduleItemFieldsSchema.shape,
});
export type ScheduleItem = z.infer<typeof scheduleItemSchema>;

export function getItemTitle(
  item: Pick<ScheduleItem, 'title' | 'titleKo'>,
  language: Language,
): string {
  return language === 'ko' ? (item.titleKo ?? item.title) : item.title;
}
