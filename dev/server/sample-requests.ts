import { createEdit } from '@duru/core/edits/edit';
import type { Estimate } from '@duru/core/estimate/estimate';
import { createId } from '@duru/core/ids';
import type { Trip } from '@duru/core/trip/trip';

import type { Contract } from './contracts';
import { getSuccessfulBody, type TestUser } from './test-user';

/** The stored records that sample requests refer to. */
export interface SampleContext {
  trip: Trip;
  estimateId: string;
  exchangeId: string;
  linkId: string;
  token: string;
  accountId: string;
}

export interface SampleRequest {
  params: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
}

const LOUVRE = { lat: 48.8606, lon: 2.3376 };
const SACRE_COEUR = { lat: 48.8867, lon: 2.3431 };
const REQUEST_TEXT = 'Spain and Portugal 2 weeks winter honeymoon';
const ASSISTANT_MESSAGE = { text: 'Add the Louvre to day 2' };
const createEmail = () => `${createId()}@example.com`;
const createVerification = () => ({ body: { email: createEmail(), code: '12345678' } });

/** A valid input for each call that has a required query or body. */
const SAMPLE_INPUTS: Record<string, (trip: Trip) => Omit<SampleRequest, 'params'>> = {
  chooseEstimateOptions: () => ({ body: { flightIndex: 1 } }),
  createEstimate: ({ startDate }) => ({ body: { startDate, travellers: 2 } }),
  createLink: () => ({ body: { kind: 'view' } }),
  createTrip: () => ({ body: { title: 'Paris', stops: [{ cityId: 'paris', nights: 3 }] } }),
  findBestOrder: ({ stops }) => ({ body: { cityIds: stops.map(stop => stop.cityId) } }),
  getDirections: () => ({
    query: { from: Object.values(LOUVRE).join(), to: Object.values(SACRE_COEUR).join() },
  }),
  getLeg: () => ({ query: { from: 'paris', to: 'rome' } }),
  getSuggestions: () => ({ query: { route: 'paris,interlaken' } }),
  listDirections: () => ({
    body: { queries: [{ cityId: 'paris', from: LOUVRE, to: SACRE_COEUR }] },
  }),
  listRouteLegs: () => ({ query: { route: 'paris,interlaken,rome' } }),
  matchRoutes: () => ({ body: { text: REQUEST_TEXT } }),
  parseRequest: () => ({ body: { text: REQUEST_TEXT } }),
  postEdits: ({ version }) => ({
    body: { version, edits: [createEdit({ type: 'updateTrip', changes: { title: 'Renamed' } })] },
  }),
  proposeSchedule: () => ({ body: { days: [2] } }),
  recoverAccount: createVerification,
  redeemReceipt: () => ({ body: { kind: 'ai', platform: 'dev', receipt: `dev:${createId()}` } }),
  saveProposalDecision: () => ({ body: { status: 'rejected' } }),
  sendAssistantMessage: () => ({ body: ASSISTANT_MESSAGE }),
  sendRecoveryCode: () => ({ body: { email: createEmail() } }),
  setNickname: () => ({ body: { nickname: '두루' } }),
  varyEstimate: ({ startDate }) => ({ body: { type: 'date', startDate } }),
  verifyEmail: createVerification,
};

/** Adds an estimate, a proposal and an invite. `trip` needs a start date, and `owner` an AI pack. */
export async function createSampleContext(owner: TestUser, trip: Trip): Promise<SampleContext> {
  const body = { startDate: trip.startDate, travellers: 2 };
  const { estimate } = getSuccessfulBody(
    await owner.post<{ estimate: Estimate }>(`/v1/trips/${trip.id}/estimates`, body),
  );
  const { id: exchangeId } = getSuccessfulBody(
    await owner.post<{ id: string }>(`/v1/trips/${trip.id}/assistant`, ASSISTANT_MESSAGE),
  );
  const { id: linkId, token } = await owner.createLink(trip.id, { kind: 'edit' });
  return { trip, estimateId: estimate.id, exchangeId, linkId, token, accountId: owner.accountId };
}

export function createSampleRequest(
  { name, path }: Contract,
  { trip, ...ids }: SampleContext,
): SampleRequest {
  const values: Record<string, string> = {
    ...ids,
    id: path.startsWith('/v1/cities/') ? 'paris' : trip.id,
  };
  const paramNames = path.match(/(?<=:)\w+/g) ?? [];
  const params = Object.fromEntries(paramNames.map(key => [key, values[key] ?? createId()]));
  return { params, ...SAMPLE_INPUTS[name]?.(trip) };
}

/** Values are not percent-encoded, so that tests can send malformed ones. */
export function formatUrl({ path }: Contract, { params, query = {} }: SampleRequest): string {
  const pathname = path.replace(/:(\w+)/g, (_match, key: string) => params[key] ?? '');
  const pairs = Object.entries(query).map(([key, value]) => `${key}=${value}`);
  return pairs.length > 0 ? `${pathname}?${pairs.join('&')}` : pathname;
}
