import { datedRatesSchema } from '../money/money';
import type { Endpoint } from './endpoint';

export const getRates = {
  method: 'GET',
  path: '/v1/rates',
  summary: "Get today's cached exchange rates, in won for one unit, and their date",
  response: datedRatesSchema,
} satisfies Endpoint;
