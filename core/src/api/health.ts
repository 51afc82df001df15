import { z } from 'zod';

import type { Endpoint } from './endpoint';

export const getHealth = {
  method: 'GET',
  path: '/health',
  summary: 'Answer 200 once the database answers',
  isPublic: true,
  response: z.object({ status: z.literal('ok') }),
} satisfies Endpoint;
