import { describe, expect, it } from 'vitest';

import { rankRoutes } from './rank-routes';

const POPULARITIES = { paris: 100, rome: 90, lyon: 40 };
const createRoute = (cityId, nights = 7) => ({ stops: [{ cityId, nights }] });
const rankByPopularity = routes => rankRoutes(routes, cityId => POPULARITIES[cityId]);

describe('rankRoutes', () => {
  it('puts popular cities first', () => {
    const [lyon, paris] = [createRoute('lyon'), createRoute('paris')];
    expect(rankByPopularity([lyon, paris])).toEqual([paris, lyon]);
  });

  it('prefers a usual length to a very short one', () => {
    const [weekend, week] = [createRoute('paris', 2), createRoute('rome')];
    expect(rankByPopularity([weekend, week])).toEqual([week, weekend]);
  });

  it('separates routes through the same city', () => {
    const [paris, longerParis, rome] = [
      createRoute('paris'),
      createRoute('paris', 8),
      createRoute('rome'),
    ];
    expect(rankByPopularity([paris, longerParis, rome])).toEqual([paris, rome, longerParis]);
  });
});
