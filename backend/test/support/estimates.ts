import { getSuccessfulBody } from '../../../dev/server/test-user';

export const ESTIMATE_REQUEST = { startDate: '2027-04-13', travellers: 2 };

/** `route` is written as `paris:3 rome:4`. */
export function parseRoute(route: string) {
  return route.split(' ').map(stop => {
    const [cityId, nights] = stop.split(':');
    return { cityId, nights: Number(nights) };
  });
}

/** Creates an account, a trip on `route` and its first estimate. */
export async function createPricedTrip(
  server,
  route = 'paris:3 interlaken:2 rome:4',
  overrides = {},
) {
  const request = { ...ESTIMATE_REQUEST, ...overrides };
  const user = await server.createUser();
  const { startDate, travellers } = request;
  const trip = await user.createTrip({ stops: parseRoute(route), startDate, travellers });
  const estimatesPath = `/v1/trips/${trip.id}/estimates`;
  const { estimate } = getSuccessfulBody(await user.post(estimatesPath, request));
  return { user, trip, estimate, estimatesPath, path: `${estimatesPath}/${estimate.id}` };
}
