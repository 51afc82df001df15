import { expect, test } from 'vitest';

import { listContracts } from '../../dev/server/contracts';
import {
  createSampleContext,
  createSampleRequest,
  formatUrl,
} from '../../dev/server/sample-requests';
import { createClient } from '../../dev/server/test-user';
import { setUpRecoveryServer } from './support/recovery';

const OK = 'ok';

// The owner calls last, so that a call that deletes something finds it still there.
const ROLES = ['anonymous', 'nonMember', 'viewer', 'removed', 'editor', 'owner'];
const PUBLIC = [OK, OK, OK, OK, OK, OK];
const ANY_ACCOUNT = [401, OK, OK, OK, OK, OK];
const MEMBERS = [401, 404, 404, 404, OK, OK];
const OWNER = [401, 404, 404, 404, 403, OK];
const LINK_HOLDERS = [404, 404, OK, 410, OK, OK];
const INVITE_HOLDERS = [401, 404, 404, 410, OK, OK];

/** The status that each call answers to each of `ROLES`. */
const ROLE_MATRIX = {
  acceptInvite: INVITE_HOLDERS,
  chooseEstimateOptions: MEMBERS,
  createAccount: PUBLIC,
  createEstimate: MEMBERS,
  createLink: OWNER,
  createTrip: ANY_ACCOUNT,
  deleteAccount: ANY_ACCOUNT,
  deleteTrip: OWNER,
  exportAccount: ANY_ACCOUNT,
  findBestOrder: ANY_ACCOUNT,
  getAndroidAssociation: PUBLIC,
  getAppleAssociation: PUBLIC,
  getCalendar: MEMBERS,
  getCosts: MEMBERS,
  getDirections: ANY_ACCOUNT,
  getGuidebook: MEMBERS,
  getHealth: PUBLIC,
  getInvite: INVITE_HOLDERS,
  getInvitePage: LINK_HOLDERS,
  getLatestEstimate: MEMBERS,
  getLatestMatch: ANY_ACCOUNT,
  getLeg: ANY_ACCOUNT,
  getFallbackFont: PUBLIC,
  getLinkPreviewImage: PUBLIC,
  getMe: ANY_ACCOUNT,
  getPassAdvice: MEMBERS,
  getPlacesGpx: MEMBERS,
  getPlacesKml: MEMBERS,
  getRates: ANY_ACCOUNT,
  getSharePage: LINK_HOLDERS,
  getSuggestions: ANY_ACCOUNT,
  getTicketAdvice: MEMBERS,
  getTransitNetwork: ANY_ACCOUNT,
  getTrip: MEMBERS,
  listAnonymousEstimates: ANY_ACCOUNT,
  listAssistantExchanges: MEMBERS,
  listCheaperWays: MEMBERS,
  listCities: ANY_ACCOUNT,
  listDayTrips: ANY_ACCOUNT,
  listDeletedTrips: ANY_ACCOUNT,
  listDirections: ANY_ACCOUNT,
  listLinks: OWNER,
  listPlaces: ANY_ACCOUNT,
  listRecommendedRoutes: ANY_ACCOUNT,
  listRouteLegs: ANY_ACCOUNT,
  listTickets: ANY_ACCOUNT,
  listTrips: ANY_ACCOUNT,
  matchRoutes: ANY_ACCOUNT,
  parseRequest: ANY_ACCOUNT,
  postEdits: MEMBERS,
  proposeSchedule: MEMBERS,
  // No role replaces the mailed code.
  recoverAccount: [400, 400, 400, 400, 400, 400],
  redeemReceipt: ANY_ACCOUNT,
  removeMember: OWNER,
  restoreTrip: OWNER,
  retryEstimate: MEMBERS,
  revokeLink: OWNER,
  // A conversation is private, and the sample exchange is the owner's.
  saveProposalDecision: [401, 404, 404, 404, 404, OK],
  sendAssistantMessage: MEMBERS,
  sendRecoveryCode: PUBLIC,
  setNickname: MEMBERS,
  varyEstimate: MEMBERS,
  verifyEmail: [401, 400, 400, 400, 400, 400],
};

const { server } = await setUpRecoveryServer();
const contracts = await listContracts();

/** Every account holds a pack, so that only its role decides what it may do. */
async function createPackHolder() {
  const user = await server.createUser();
  await user.buyPack('ai');
  return user;
}

/** Each actor has a client, and the link token that someone in its role would know. */
async function createSharedTrip() {
  const owner = await createPackHolder();
  const trip = await owner.createTrip({ startDate: '2027-04-13' });
  const context = await createSampleContext(owner, trip);
  const createLinkHolder = async kind => ({
    client: await createPackHolder(),
    token: (await owner.createLink(trip.id, { kind })).token,
  });
  const [viewer, removed, editor, companion] = await Promise.all(
    ['view', 'edit', 'edit', 'edit'].map(createLinkHolder),
  );
  for (const { client, token } of [removed, editor, companion]) {
    await client.post(`/v1/invites/${token}/accept`);
  }
  await owner.delete(`/v1/trips/${trip.id}/members/${removed.client.accountId}`);
  const unknownToken = '0'.repeat(context.token.length);
  return {
    context: { ...context, accountId: companion.client.accountId },
    actors: {
      anonymous: { client: server.anonymous, token: unknownToken },
      nonMember: { client: await createPackHolder(), token: unknownToken },
      viewer,
      removed,
      editor,
      owner: { client: owner, token: context.token },
    },
  };
}

let reusedTrip;

test.each(contracts)('$name answers each role as the matrix says', async contract => {
  const { context, actors } =
    contract.method === 'DELETE'
      ? await createSharedTrip()
      : (reusedTrip ??= await createSharedTrip());
  const statuses = [];
  for (const { client, token } of ROLES.map(role => actors[role])) {
    const trip = await actors.owner.client.getTrip(context.trip.id);
    const sample = createSampleRequest(contract, { ...context, trip, token });
    const { status } = await client.sendRequest(
      contract.method,
      formatUrl(contract, sample),
      sample.body,
    );
    statuses.push(status < 300 ? OK : status);
  }
  expect(statuses).toEqual(ROLE_MATRIX[contract.name]);
});

test('the matrix has exactly one row for each route that the server declares', async () => {
  const { paths } = (await server.anonymous.get('/openapi.json')).body;
  const routeNames = Object.entries(paths).flatMap(([template, operations]) =>
    Object.keys(operations).map(operation => {
      const route = `${operation.toUpperCase()} ${template.replace(/{(\w+)}/g, ':$1')}`;
      return contracts.find(({ method, path }) => `${method} ${path}` === route)?.name ?? route;
    }),
  );
  expect(routeNames.sort()).toEqual(Object.keys(ROLE_MATRIX).sort());
});

test("a view link's token is not a bearer token", async () => {
  const { context, actors } = await createSharedTrip();
  const client = createClient(server.url, actors.viewer.token);
  expect((await client.get(`/v1/trips/${context.trip.id}`)).status).toBe(401);
});
