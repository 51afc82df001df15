import { z } from 'zod';

import { conditionsSchema, requestTextSchema } from '../requests/conditions';
import type { Endpoint } from './endpoint';

export const parseRequest = {
  method: 'POST',
  path: '/v1/requests/parse',
  summary: 'Read the conditions in a one-line trip request; it uses up no allowance',
  body: z.object({ text: requestTextSchema }),
  response: z.object({ conditions: conditionsSchema }),
} satisfies Endpoint;
