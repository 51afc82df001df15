import { z } from 'zod';

import { LIMITS } from '../limits';
import { createTextSchema, idSchema } from '../schemas';

export const checklistKindSchema = z.enum(['todo', 'packing']);
export type ChecklistKind = z.infer<typeof checklistKindSchema>;

export const checklistItemFieldsSchema = z.object({
  kind: checklistKindSchema,
  /** Names a template item, which each member reads in their own language. Null for a user's own. */
  templateKey: createTextSchema(80).nullable(),
  /** Empty for a template item. */
  title: createTextSchema(LIMITS.titleLength),
  isDone: z.boolean(),
  /** A template item is dismissed instead of deleted, so that it is not suggested again. */
  isDismissed: z.boolean(),
});

export const checklistItemSchema = z.object({ id: idSchema, ...checklistItemFieldsSchema.shape });
export type ChecklistItem = z.infer<typeof checklistItemSchema>;
