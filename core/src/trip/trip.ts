import { z } from 'zod';

import { LIMITS } from '../limits';
import {
  dateSchema,
  idSchema,
  instantSchema,
  krwSchema,
  slugSchema,
  titleSchema,
} from '../schemas';
import { seasonSchema } from '../time/dates';
import { bookingSchema } from './booking';
import { checklistItemSchema } from './checklist-item';
import { expenseSchema, participantSchema } from './expense';
import { scheduleItemSchema } from './schedule-item';
import { stopSchema } from './stop';

export const tripTypeSchema = z.enum(['honeymoon', 'family', 'backpack', 'friends', 'other']);
export type TripType = z.infer<typeof tripTypeSchema>;

export const travellersSchema = z.int().min(1).max(LIMITS.travellers);

/** The fields that an `updateTrip` edit may change. */
export const tripSettingsSchema = z.object({
  title: titleSchema,
  travellers: travellersSchema,
  tripType: tripTypeSchema,
  /** Ages of the first travellers. Those without an entry count as adults. */
  ages: z.array(z.int().min(0).max(120)).max(LIMITS.travellers),
  /** Null means one room for every two travellers. */
  roomCount: z.int().min(1).max(LIMITS.travellers).nullable(),
  usesDormBeds: z.boolean(),
  budgetKrw: krwSchema.nullable(),
  /** Swiss mountain railways that the pass calculator should count. */
  mountainRailwayIds: z.array(slugSchema).max(30),
});

export const memberSchema = z.object({
  tripId: idSchema,
  accountId: idSchema,
  role: z.enum(['owner', 'editor']),
  nickname: z.string().nullable(),
  joinedAt: instantSchema,
});
export type Member = z.infer<typeof memberSchema>;

/** The part of a trip that edits change. */
export const tripContentSchema = z.object({
  id: idSchema,
  ...tripSettingsSchema.shape,
  startDate: dateSchema.nullable(),
  season: seasonSchema.nullable(),
  stops: z.array(stopSchema),
  schedule: z.array(scheduleItemSchema),
  bookings: z.array(bookingSchema),
  participants: z.array(participantSchema),
  expenses: z.array(expenseSchema),
  checklist: z.array(checklistItemSchema),
});
export type TripContent = z.infer<typeof tripContentSchema>;

export const tripSchema = tripContentSchema.extend({
  ownerId: idSchema,
  version: z.int(),
  updatedAt: instantSchema,
  members: z.array(memberSchema),
});
export type Trip = z.infer<typeof tripSchema>;

export function findMember(trip: Pick<Trip, 'members'>, accountId: string): Member | undefined {
  return trip.members.find(member => member.accountId === accountId);
}

export const tripSummarySchema = tripSchema.pick({
  id: true,
  ownerId: true,
  version: true,
  updatedAt: true,
  title: true,
  startDate: true,
  travellers: true,
  tripType: true,
  season: true,
  stops: true,
});
export type TripSummary = z.infer<typeof tripSummarySchema>;
