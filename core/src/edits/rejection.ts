import { z } from 'zod';

export const rejectionReasonSchema = z.enum([
  'target_missing',
  'duplicate_id',
  'unknown_city',
  'no_stops',
  'too_many_stops',
  'too_many_nights',
  'too_many_items',
  'day_out_of_range',
  'start_date_in_past',
  'ends_before_start',
  'invalid_edit',
]);
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

export const rejectionSchema = z.object({
  editId: z.string(),
  reason: rejectionReasonSchema,
  message: z.string(),
});
export type Rejection = z.infer<typeof rejectionSchema>;

/** A well-formed edit that does not apply to the trip's current state. */
export class EditRejectedError extends Error {
  readonly reason: RejectionReason;

  constructor(reason: RejectionReason, message: string) {
    super(message);
    this.reason = reason;
  }
}
