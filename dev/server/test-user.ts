import type { createAccount } from '@duru/core/api/accounts';
import type { BodyOf, ResponseOf } from '@duru/core/api/endpoint';
import type { Pack, PackKind } from '@duru/core/api/packs';
import type { createLink, ShareLink } from '@duru/core/api/sharing';
import { createEdit, type EditDraft } from '@duru/core/edits/edit';
import { createId } from '@duru/core/ids';
import type { NewTrip } from '@duru/core/trip/new-trip';
import type { Trip } from '@duru/core/trip/trip';

// An HTTP client for tests and benchmarks.

export interface HttpResult<Body> {
  status: number;
  headers: Headers;
  /** Parsed JSON, text, or a Buffer, according to the content type. */
  body: Body;
}

const DEFAULT_TRIP: NewTrip = {
  title: 'Spring trip',
  stops: [
    { cityId: 'paris', nights: 3 },
    { cityId: 'interlaken', nights: 2 },
    { cityId: 'rome', nights: 4 },
  ],
};

async function readBody(response: Response): Promise<unknown> {
  const contentType = response.headers.get('content-type') ?? 'text/plain';
  if (contentType.includes('json')) {
    return response.json();
  }
  const bytes = Buffer.from(await response.arrayBuffer());
  return /^text|xml/.test(contentType) ? bytes.toString() : bytes;
}

export function createClient(baseUrl: string, token?: string) {
  /** A string `body` is sent as it is, so that tests can send malformed JSON. */
  async function sendRequest<Body>(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<HttpResult<Body>> {
    const response = await fetch(baseUrl + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    return {
      status: response.status,
      headers: response.headers,
      body: (await readBody(response)) as Body,
    };
  }
  return {
    sendRequest,
    get: <Body>(path: string, headers?: Record<string, string>) =>
      sendRequest<Body>('GET', path, undefined, headers),
    post: <Body>(path: string, body: unknown = {}) => sendRequest<Body>('POST', path, body),
    delete: (path: string) => sendRequest('DELETE', path),
  };
}

export function getSuccessfulBody<Body>({ status, body }: HttpResult<Body>): Body {
  if (status >= 300) {
    throw new Error(`request failed with status ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}

type Client = ReturnType<typeof createClient>;

async function postLink(client: Client, tripId: string, body: BodyOf<typeof createLink>) {
  const path = `/v1/trips/${tripId}/links`;
  return getSuccessfulBody(await client.post<{ link: ShareLink }>(path, body)).link;
}

/** Creates an account and returns its client, with shortcuts for common set-up. */
export async function createUser(baseUrl: string) {
  const { token, account } = getSuccessfulBody(
    await createClient(baseUrl).post<ResponseOf<typeof createAccount>>('/v1/accounts'),
  );
  const client = createClient(baseUrl, token);
  const getTrip = async (tripId: string) =>
    getSuccessfulBody(await client.get<{ trip: Trip }>(`/v1/trips/${tripId}`)).trip;
  return {
    ...client,
    token,
    accountId: account.id,
    getTrip,
    async createTrip(fields: Partial<NewTrip> = {}) {
      return getSuccessfulBody(
        await client.post<{ trip: Trip }>('/v1/trips', { ...DEFAULT_TRIP, ...fields }),
      ).trip;
    },
    /** Posts `drafts` at the trip's current version, and returns the response. */
    async postEdits(tripId: string, drafts: EditDraft[]) {
      const { version } = await getTrip(tripId);
      return client.post(`/v1/trips/${tripId}/edits`, { version, edits: drafts.map(createEdit) });
    },
    createLink: (tripId: string, body: BodyOf<typeof createLink>) => postLink(client, tripId, body),
    /** Joins as an editor, by a new invite from `owner`. */
    async joinTrip(owner: Client, tripId: string) {
      const { token: inviteToken } = await postLink(owner, tripId, { kind: 'edit' });
      const path = `/v1/invites/${inviteToken}/accept`;
      return getSuccessfulBody(await client.post<{ trip: Trip }>(path)).trip;
    },
    async buyPack(kind: PackKind) {
      const body = { kind, platform: 'dev', receipt: `dev:${createId()}` };
      return getSuccessfulBody(await client.post<{ pack: Pack }>('/v1/packs', body)).pack;
    },
  };
}

export type TestUser = Awaited<ReturnType<typeof createUser>>;
