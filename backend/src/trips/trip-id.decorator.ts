import { idSchema } from '@duru/core/schemas';
import { Param } from '@nestjs/common';

/** The validated `:id` of a `/v1/trips/:id` route. */
export function TripId(): ParameterDecorator {
  return Param('id', { schema: idSchema });
}
