import type { City } from '../catalogue/city';

/** What the reducer needs from outside the trip. */
export interface EditContext {
  now: Date;
  findCity: (cityId: string) => Pick<City, 'timeZone'> | undefined;
}
