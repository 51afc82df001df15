import { z } from 'zod';

import { currencySchema, slugSchema } from '../schemas';

export const ticketKindSchema = z.enum([
  'single',
  'bundle',
  'pass',
  'cap',
  'city_card',
  'guest_card',
  'airport',
]);

export const ticketValidationSchema = z.enum(['stamp', 'tap', 'none']);

/** Minutes and hours run from first use. Days end at midnight, and a week on Sunday night. */
export const ticketValiditySchema = z.object({
  unit: z.enum(['min', 'h', 'd', 'week']),
  count: z.int().positive(),
});

export const ticketSchema = z.object({
  cityId: slugSchema,
  kind: ticketKindSchema,
  name: z.string(),
  nameKo: z.string(),
  price: z.number(),
  currency: currencySchema,
  validity: ticketValiditySchema.nullable(),
  rides: z.int().nullable(),
  validation: ticketValidationSchema.nullable(),
  note: z.string().nullable(),
  noteKo: z.string().nullable(),
  priceYear: z.int(),
  source: z.string(),
  /** True when the price was checked against the operator's tariff. */
  isChecked: z.boolean(),
});
export type Ticket = z.infer<typeof ticketSchema>;
